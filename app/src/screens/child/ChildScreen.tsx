import { listChildLedgers } from '@bank/domain/bank/queries';
import { mdiLockOutline, mdiPencilOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { IconButton } from '../../ui/IconButton';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { ChildTheme } from '../../ui/theme/ChildTheme';
import { spacing } from '../../ui/theme/tokens';
import { AccountTile } from './AccountTile';
import { EarningLinks } from './EarningLinks';
import { LearningLinks } from './LearningLinks';
import { TotalCard } from './TotalCard';

export function ChildScreen({ navigation, route }: ScreenProps<'Child'>) {
  const { childId } = route.params;
  const bank = useBank();
  const child = bank.children.getLive(childId);
  if (child === undefined) {
    return <NotFoundScreen message="This child is no longer in your bank." />;
  }

  return (
    <ChildTheme colour={child.colour}>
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
    </ChildTheme>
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
