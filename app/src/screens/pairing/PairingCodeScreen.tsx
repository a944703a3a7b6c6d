import type { Child } from '@bank/domain/family/child';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { usePairing } from '../../state/pairingHooks';
import { Button } from '../../ui/Button';
import { QueryNotice } from '../../ui/QueryNotice';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child/ChildScope';
import { PairingInstructions } from './PairingInstructions';

export function PairingCodeScreen({ navigation, route }: ScreenProps<'PairingCode'>) {
  return (
    <ChildScope childId={route.params.childId}>
      {(child) => (
        <Screen
          title={`Connect ${child.name}'s device`}
          width="form"
          actions={<Button label="Done" onPress={navigation.goBack} />}
        >
          <IssuedCode child={child} />
        </Screen>
      )}
    </ChildScope>
  );
}

function IssuedCode({ child }: { child: Child }) {
  const query = usePairing(child.id);
  if (!query.isSuccess) return <QueryNotice query={query} loadingLabel="Making a code" />;
  return (
    <PairingInstructions child={child} pairing={query.data} onRenew={() => void query.refetch()} />
  );
}
