import type { Child } from '@bank/domain/family/child';
import { mdiDialpad, mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import type { Outcome } from '../../session/outcome';
import { useChildLock } from '../../state/childLockHooks';
import { usePreference } from '../../state/usePreference';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LeafCard } from '../../ui/LeafCard';
import { ListRow } from '../../ui/ListRow';
import { Plant } from '../../ui/Plant';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChildScope } from '../child/ChildScope';
import { NewPinPad } from './NewPinPad';

export function HandOverScreen({ route }: ScreenProps<'HandOver'>) {
  return (
    <ChildScope childId={route.params.childId}>{(child) => <HandOver child={child} />}</ChildScope>
  );
}

function HandOver({ child }: { child: Child }) {
  const { hasPin, lock } = useChildLock();
  const [isSimpleMode, setIsSimpleMode] = usePreference(`simpleMode/${child.id}`);
  const [isChangingPin, setIsChangingPin] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const title = `Hand to ${child.name}`;

  function showOutcome(outcome: Outcome) {
    setErrorMessage(outcome.ok ? undefined : outcome.message);
  }

  if (!hasPin || isChangingPin) {
    return (
      <Screen title={title} width="form">
        <AppText tone="muted">
          You will need this PIN to leave {child.name}'s view. It stays on this device.
        </AppText>
        <NewPinPad onSaved={() => setIsChangingPin(false)} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      width="form"
      errorMessage={errorMessage}
      actions={
        <Button
          icon={mdiLockOutline}
          label="Lock and hand over"
          onPress={() => lock(child.id).then(showOutcome)}
        />
      }
    >
      <LeafCard tinted>
        <Plant progress={0.8} size={80} />
        <AppText variant="heading">Safe to explore</AppText>
        <AppText>
          {child.name} sees only their own money, and can ask for things but not change them. The
          app stays that way until you enter your PIN.
        </AppText>
      </LeafCard>
      <SwitchRow
        label="Simple mode"
        description="Jars of coins and few words, for a child who cannot read yet."
        value={isSimpleMode}
        onChange={(isOn) => setIsSimpleMode(isOn).then(showOutcome)}
      />
      <ListRow icon={mdiDialpad} title="Change PIN" onPress={() => setIsChangingPin(true)} />
    </Screen>
  );
}
