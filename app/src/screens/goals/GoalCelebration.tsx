import type { GoalProgress } from '@bank/domain/simulator/goalProgress';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePreference } from '../../state/usePreference';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useFormat } from '../../ui/FormatContext';
import { CelebrationPicture } from './CelebrationPicture';

/** Celebrates each reached goal once on this device, one at a time. */
export function GoalCelebration({ goals }: { goals: readonly GoalProgress[] }) {
  const isFocused = useIsFocused();
  const [first, ...remaining] = goals;
  if (!isFocused || !first?.isReached) return null;
  return <CelebrationDialog key={first.goal.id} progress={first} remaining={remaining} />;
}

interface CelebrationDialogProps {
  progress: GoalProgress;
  remaining: readonly GoalProgress[];
}

function CelebrationDialog({ progress: { goal, priceMills }, remaining }: CelebrationDialogProps) {
  const { formatMoney } = useFormat();
  const [isCelebrated, setIsCelebrated] = usePreference(`celebrated/${goal.id}`);
  // The dialog must close even if the preference cannot be stored.
  const [isDismissed, setIsDismissed] = useState(false);
  if (isCelebrated || isDismissed) return <GoalCelebration goals={remaining} />;

  function dismissDialog() {
    setIsDismissed(true);
    void setIsCelebrated(true);
  }

  return (
    <Dialog
      visible
      title="You did it!"
      onDismiss={dismissDialog}
      actions={<Button label="Hooray!" onPress={dismissDialog} />}
    >
      <CelebrationPicture emoji={goal.emoji} />
      <AppText variant="child">
        You saved {formatMoney(priceMills)} for {goal.name}. Go and tell a grown-up!
      </AppText>
    </Dialog>
  );
}
