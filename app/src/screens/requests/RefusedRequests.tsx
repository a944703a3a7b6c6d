import type { Bank } from '@bank/domain/bank/bank';
import type { Change } from '@bank/domain/changes/change';
import { toMills } from '@bank/domain/money/mills';
import { requestSchema } from '@bank/domain/requests/request';
import { useBank } from '../../state/bankHooks';
import { useDiscardRefusal, useRefusals } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { useFormat, type Format } from '../../ui/FormatContext';
import { Notice } from '../../ui/Notice';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { REQUEST_KINDS } from './requestKinds';

const requestFieldsSchema = requestSchema.partial().catch({});

/** A job's change has no amount, and the job itself may no longer be visible to the child. */
function describeRequest(bank: Bank, change: Change, { formatMoney }: Format): string {
  const { kind, amountMinor, scale, jobId } = requestFieldsSchema.parse(change.row);
  if (kind !== undefined && amountMinor !== undefined && scale !== undefined) {
    return REQUEST_KINDS[kind].describeForChild(formatMoney(toMills(amountMinor, scale)));
  }
  return bank.jobs.get(jobId ?? '')?.title ?? 'Job';
}

/** Tells a child about each request that the server refused, until the child dismisses it. */
export function RefusedRequests() {
  const bank = useBank();
  const format = useFormat();
  const refusals = useRefusals();
  const discardRefusal = useDiscardRefusal();
  const showSnackbar = useSnackbar();

  async function dismissRefusal(changeId: string) {
    const result = await discardRefusal(changeId);
    if (!result.ok) showSnackbar({ message: result.message });
  }

  return refusals.map(({ change, refusal }) => (
    <Notice
      key={change.changeId}
      tone="error"
      title={`“${describeRequest(bank, change, format)}” did not reach a grown-up`}
      message={refusal.message}
    >
      <Button variant="surface" label="OK" onPress={() => void dismissRefusal(change.changeId)} />
    </Notice>
  ));
}
