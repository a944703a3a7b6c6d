import { mdiTimerSand } from '@mdi/js';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useChildLock } from '../../state/childLockHooks';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { PinPad } from './PinPad';
import { useRemainingSeconds } from './useRemainingSeconds';

const THROTTLED_TITLE = 'Too many wrong tries';

function formatDelay(seconds: number): string {
  return seconds > 60
    ? formatCount(Math.ceil(seconds / 60), 'minute')
    : formatCount(seconds, 'second');
}

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>) {
  const { isLocked, retryAtMs, unlock } = useChildLock();
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const remainingSeconds = useRemainingSeconds(retryAtMs);
  // An attempt counts as a failure until it is checked, so a correct PIN sets `retryAtMs` briefly.
  const isThrottled = remainingSeconds > 0 && !isChecking;
  useAnnouncement(isThrottled ? THROTTLED_TITLE : undefined);
  if (!isLocked) return <NotFoundScreen message="This device has no PIN." />;

  async function submitPin(pin: string) {
    setError(undefined);
    setIsChecking(true);
    const result = await unlock(pin);
    setIsChecking(false);
    if (!result.ok) setError(result.message);
  }

  return (
    <Screen title="For grown-ups" width="form">
      {isThrottled ? (
        <Notice
          tone="warning"
          icon={mdiTimerSand}
          title={THROTTLED_TITLE}
          message={`Try again in ${formatDelay(remainingSeconds)}.`}
        />
      ) : (
        <PinPad prompt="Enter your PIN" error={error} onComplete={submitPin} />
      )}
      <Button
        variant="text"
        label="Forgotten your PIN?"
        onPress={() => navigation.navigate('ResetPin')}
      />
    </Screen>
  );
}
