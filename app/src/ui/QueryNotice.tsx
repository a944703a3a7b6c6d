import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

interface QueryNoticeProps {
  query: { isPending: boolean; error: Error | null; refetch: () => unknown };
  loadingLabel: string;
}

/** The loading or failed state of a query. It renders nothing once the query has succeeded. */
export function QueryNotice({ query, loadingLabel }: QueryNoticeProps) {
  if (query.isPending) return <LoadingState label={loadingLabel} />;
  if (query.error === null) return null;
  return (
    <Notice tone="error" message={query.error.message}>
      <Button variant="outlined" label="Try again" onPress={query.refetch} />
    </Notice>
  );
}
