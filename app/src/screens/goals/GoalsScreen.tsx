import type { Child } from '@bank/domain/family/child';
import { mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useViewedChildId } from '../../state/childLockHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { LeafCard } from '../../ui/LeafCard';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child/ChildScope';
import { BoughtGoals } from './BoughtGoals';
import { GoalCelebration } from './GoalCelebration';
import { GoalControls } from './GoalControls';
import { GoalSummary } from './GoalSummary';
import { useGoalActions } from './useGoalActions';
import { useGoalProgress } from './useGoalProgress';

export function GoalsScreen({ route }: ScreenProps<'Goals'>) {
  return (
    <ChildScope childId={route.params.childId}>{(child) => <Goals child={child} />}</ChildScope>
  );
}

function Goals({ child }: { child: Child }) {
  const navigation = useNavigation();
  const isParent = useViewedChildId() === null;
  const goals = useGoalProgress(child.id);
  const { errorMessage, reorderGoal, recordPurchase } = useGoalActions(child.id);

  const addButton = isParent ? (
    <Button
      icon={mdiPlus}
      label="Add goal"
      onPress={() => navigation.navigate('GoalForm', { childId: child.id })}
    />
  ) : (
    <Button
      icon={mdiPlus}
      label="Ask for a new goal"
      onPress={() => navigation.navigate('RequestForm', { kind: 'GOAL' })}
    />
  );

  return (
    <Screen
      title={isParent ? 'Goals' : 'My goals'}
      subtitle={isParent ? child.name : undefined}
      errorMessage={errorMessage}
      actions={addButton}
    >
      {goals.length === 0 && (
        <EmptyState
          title="Something to save for"
          message="A goal shows how close it is, and the day that Savings will reach it."
        />
      )}
      {goals.length > 1 && (
        <AppText tone="muted">Savings fill the first goal, then the next.</AppText>
      )}
      <Grid minItemWidth={320}>
        {goals.map((progress, index) => (
          <LeafCard
            key={progress.goal.id}
            tinted={progress.isReached}
            style={styles.card}
            accessibilityLabel={progress.goal.name}
          >
            <GoalSummary progress={progress} />
            {isParent && (
              <GoalControls
                progress={progress}
                index={index}
                goalCount={goals.length}
                onMove={(toIndex) => reorderGoal(progress.goal, toIndex)}
                onBuy={() => recordPurchase(progress.goal)}
              />
            )}
          </LeafCard>
        ))}
      </Grid>
      <BoughtGoals childId={child.id} />
      {!isParent && <GoalCelebration goals={goals} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
