import type { ScreenProps } from '../../navigation/ScreenProps';
import { useRefusals } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { RefusalCard } from './RefusalCard';

export function RefusalsScreen({ navigation }: ScreenProps<'Refusals'>) {
  const refusals = useRefusals();
  const isEmpty = refusals.length === 0;
  return (
    <Screen
      title="Refused changes"
      width="form"
      actions={isEmpty && <Button label="Done" onPress={navigation.goBack} />}
    >
      {isEmpty ? (
        <EmptyState title="All sorted" message="Nothing needs your attention." />
      ) : (
        <AppText tone="muted">
          These were saved on this device, but the bank had changed by the time they arrived. They
          do not count in any balance.
        </AppText>
      )}
      {refusals.map((refused) => (
        <RefusalCard key={refused.change.changeId} refused={refused} />
      ))}
    </Screen>
  );
}
