import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a route whose parameters name a row that is deleted or never existed. */
export function NotFoundScreen({ message }: { message: string }) {
  return (
    <Screen title="Not found" width="form">
      <EmptyState title="Nothing here" message={message} />
    </Screen>
  );
}
