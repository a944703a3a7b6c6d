import { useSession } from '../../state/sessionHooks';
import { Notice } from '../../ui/Notice';

export function SignedOutNotice() {
  const wasChildDevice = useSession().email === null;
  const message = wasChildDevice
    ? 'Ask a grown-up to connect this device again.'
    : 'Sign in again. Any changes that were waiting on this device are kept.';
  return <Notice tone="warning" title="You were signed out" message={message} />;
}
