import type { GoalProgress } from '@bank/domain/simulator/goalProgress';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePreferences } from '../../state/usePreference';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useFormat } from '../../ui/FormatContext';
import { CelebrationPicture } from './CelebrationPicture';

/**
 * Celebrates each reached goal once on this device, one at a time. One `Dialog` serves them all,
 * because iOS cannot present a modal while it dismisses another.
 */
export function GoalCelebration({ goals }: { goals: readonly GoalProgress[] }) {
  const isFocused = useIsFocused();
  const { formatMoney } = useFormat();
  const { getPreference, setPreference } = usePreferences();
  // The dialog must close even if the preference cannot be stored.
  const [dismissedIds, setDismissedIds] = useState<readonly string[]>([]);

  const isCelebrated = (id: string) =>
    dismissedIds.includes(id) || getPreference(`celebrated/${id}`);
  const progress = goals.find(({ goal, isReached }) => isReached && !isCelebrated(goal.id));
  if (!isFocused || progress === undefined) return null;
  const { goal, priceMills } = progress;

  function dismissDialog() {
    setDismissedIds([...dismissedIds, goal.id]);
    void setPreference(`celebrated/${goal.id}`, true);
  }

  return (
    <Dialog
      visible
      title="You did it!"
      onDismiss={dismissDialog}
      actions={<Button label="Hooray!" onPress={dismissDialog} />}
    >
      <CelebrationPicture key={goal.id} emoji={goal.emoji} />
      <AppText variant="child">
        You saved {formatMoney(priceMills)} for {goal.name}. Go and tell a grown-up!
      </AppText>
    </Dialog>
  );
}
