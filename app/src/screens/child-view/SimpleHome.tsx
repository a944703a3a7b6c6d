import type { GoalProgress } from '@bank/domain/simulator/goalProgress';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Columns } from '../../ui/Columns';
import { useFormat } from '../../ui/FormatContext';
import { LeafCard } from '../../ui/LeafCard';
import { Plant } from '../../ui/Plant';
import { ProgressBar } from '../../ui/ProgressBar';
import { spacing } from '../../ui/theme/tokens';
import { ChildRequests } from '../requests/ChildRequests';
import { ActivityTiles } from './ActivityTiles';
import { CoinJars } from './CoinJars';
import type { HomeContentProps } from './HomeContentProps';

export function SimpleHome({ childId, nextGoal }: HomeContentProps) {
  return (
    <Columns>
      <CoinJars childId={childId} />
      <>
        {nextGoal && <GoalPicture progress={nextGoal} />}
        <ActivityTiles childId={childId} isSimpleMode />
        <ChildRequests childId={childId} />
      </>
    </Columns>
  );
}

function GoalPicture({ progress: { goal, savedMills, priceMills } }: { progress: GoalProgress }) {
  const { formatMoney } = useFormat();
  const description = `${goal.name}: ${formatMoney(savedMills)} of ${formatMoney(priceMills)}`;
  return (
    <LeafCard>
      <View accessible role="img" aria-label={description} style={styles.goal}>
        <Plant progress={savedMills / priceMills} size={80} />
        <View style={styles.progress}>
          <ProgressBar progress={savedMills / priceMills} />
        </View>
        <AppText allowFontScaling={false} numberOfLines={1} style={styles.emoji}>
          {goal.emoji}
        </AppText>
      </View>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
  emoji: { maxWidth: '40%', fontSize: 56, lineHeight: 72 },
});
