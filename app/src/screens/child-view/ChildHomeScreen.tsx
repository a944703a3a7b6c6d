import type { Child } from '@bank/domain/family/child';
import { mdiAlphabeticalVariant, mdiLockOutline, mdiPiggyBankOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useBank, useFamily } from '../../state/bankHooks';
import { useChildLock, useViewedChildId } from '../../state/childLockHooks';
import { usePreference } from '../../state/usePreference';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { ChildTheme } from '../../ui/theme/ChildTheme';
import { GoalCelebration } from '../goals/GoalCelebration';
import { useGoalProgress } from '../goals/useGoalProgress';
import { RefusedRequests } from '../requests/RefusedRequests';
import { SimpleHome } from './SimpleHome';
import { StandardHome } from './StandardHome';

export function ChildHomeScreen() {
  const childId = useViewedChildId();
  const child = useBank().children.getLive(childId ?? '');
  if (child === undefined) {
    // Another device deleted the child while this one was locked.
    return (
      <Screen title="My money" headerActions={<UnlockButton />}>
        <EmptyState title="Nothing here" message="Please give this to a grown-up." />
      </Screen>
    );
  }
  return (
    <ChildTheme colour={child.colour}>
      <ChildHome child={child} />
    </ChildTheme>
  );
}

function ChildHome({ child }: { child: Child }) {
  const { bankName } = useFamily();
  const showSnackbar = useSnackbar();
  const goals = useGoalProgress(child.id);
  const [isSimpleMode, setIsSimpleMode] = usePreference(`simpleMode/${child.id}`);
  const Content = isSimpleMode ? SimpleHome : StandardHome;

  async function toggleMode() {
    const result = await setIsSimpleMode(!isSimpleMode);
    if (!result.ok) showSnackbar({ message: result.message });
  }

  return (
    <Screen
      // The other mode opens scrolled to the top.
      key={isSimpleMode ? 'simple' : 'standard'}
      title={`Hi, ${child.name}`}
      subtitle={isSimpleMode ? undefined : bankName}
      headerActions={
        <>
          <IconButton
            icon={isSimpleMode ? mdiAlphabeticalVariant : mdiPiggyBankOutline}
            label={isSimpleMode ? 'Show words and charts' : 'Show jars of coins'}
            onPress={toggleMode}
          />
          <UnlockButton />
        </>
      }
    >
      <RefusedRequests />
      <Content childId={child.id} nextGoal={goals.find((goal) => !goal.isReached) ?? goals[0]} />
      <GoalCelebration goals={goals} />
    </Screen>
  );
}

/** A child's own device has no lock, and so no way out. */
function UnlockButton() {
  const navigation = useNavigation();
  const { isLocked } = useChildLock();
  if (!isLocked) return null;
  return (
    <IconButton
      icon={mdiLockOutline}
      label="For grown-ups"
      onPress={() => navigation.navigate('Unlock')}
    />
  );
}
