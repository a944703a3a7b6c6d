import { listChildLedgers } from '@bank/domain/bank/queries';
import type { Child } from '@bank/domain/family/child';
import { mdiLockOutline, mdiPencilOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme/tokens';
import { AccountTile } from './AccountTile';
import { ChildScope } from './ChildScope';
import { EarningLinks } from './EarningLinks';
import { LearningLinks } from './LearningLinks';
import { TotalCard } from './TotalCard';

export function ChildScreen({ route }: ScreenProps<'Child'>) {
  return (
    <ChildScope
      childId={route.params.childId}
      notFoundMessage="This child is no longer in your bank."
    >
      {(child) => <ChildOverview child={child} />}
    </ChildScope>
  );
}

function ChildOverview({ child }: { child: Child }) {
  const navigation = useNavigation();
  const bank = useBank();
  const childId = child.id;

  return (
    <Screen
      title={child.name}
      actions={
        <Button
          icon={mdiLockOutline}
          label={`Hand to ${child.name}`}
          onPress={() => navigation.navigate('HandOver', { childId })}
        />
      }
      headerActions={
        <IconButton
          icon={mdiPencilOutline}
          label="Edit child"
          onPress={() => navigation.navigate('EditChild', { childId })}
        />
      }
    >
      <Columns>
        <TotalCard childId={childId} />
        <View style={styles.tiles}>
          {listChildLedgers(bank, childId).map(({ account }) => (
            <AccountTile
              key={account.id}
              account={account}
              onPress={() => navigation.navigate('Account', { accountId: account.id })}
            />
          ))}
        </View>
      </Columns>
      <Columns>
        <EarningLinks child={child} />
        <LearningLinks child={child} />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    alignContent: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
});
