import { listChildLedgers } from '@bank/domain/bank/queries';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBank } from '../../state/bankHooks';
import { Columns } from '../../ui/Columns';
import { LeafCard } from '../../ui/LeafCard';
import { spacing } from '../../ui/theme/tokens';
import { AccountTile } from '../child/AccountTile';
import { GoalSummary } from '../goals/GoalSummary';
import { ChildRequests } from '../requests/ChildRequests';
import { ThisMonthCard } from '../this-month/ThisMonthCard';
import { ActivityTiles } from './ActivityTiles';
import type { HomeContentProps } from './HomeContentProps';
import { MyMoneyCard } from './MyMoneyCard';

export function StandardHome({ childId, nextGoal }: HomeContentProps) {
  const navigation = useNavigation();
  const bank = useBank();
  return (
    <Columns>
      <View style={styles.column}>
        <MyMoneyCard childId={childId} />
        <View style={styles.accounts}>
          {listChildLedgers(bank, childId).map(({ account }) => (
            <AccountTile
              key={account.id}
              account={account}
              onPress={() => navigation.navigate('ChildHistory', { accountId: account.id })}
            />
          ))}
        </View>
        <ActivityTiles childId={childId} />
      </View>
      <View style={styles.column}>
        <ChildRequests childId={childId} />
        <ThisMonthCard childId={childId} />
        {nextGoal && (
          <LeafCard onPress={() => navigation.navigate('Goals', { childId })}>
            <GoalSummary progress={nextGoal} />
          </LeafCard>
        )}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  accounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
