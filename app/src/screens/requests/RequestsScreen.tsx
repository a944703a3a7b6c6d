import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { RequestCards } from './RequestCards';
import { useRequestQueue } from './useRequestQueue';

export function RequestsScreen() {
  const { requests, approveRequest } = useRequestQueue();
  return (
    <Screen title="Waiting for you">
      {requests.length === 0 && (
        <EmptyState title="All answered" message="New requests will show on Home." />
      )}
      <RequestCards requests={requests} onApprove={approveRequest} />
    </Screen>
  );
}
