import type { ScreenProps } from '../../navigation/ScreenProps';
import { useSession } from '../../state/sessionHooks';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SignOutRow } from '../settings/SignOutRow';
import { PairingForm } from './PairingForm';

const TITLE = "Connect a child's device";

export function PairDeviceScreen({ route }: ScreenProps<'PairDevice'>) {
  const { status } = useSession();
  if (status === 'signedOut') {
    return <PairingForm title={TITLE} isOpenedByLink={route.params?.source === 'link'} />;
  }
  return (
    <Screen title={TITLE} width="form">
      <Notice message="A grown-up is signed in on this device. Sign out first to make it a child's own." />
      <SignOutRow />
    </Screen>
  );
}
