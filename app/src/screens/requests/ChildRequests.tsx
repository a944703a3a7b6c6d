import { listChildWaitingRequests } from '@bank/domain/bank/queries';
import { addDays } from '@bank/domain/calendar/day';
import { getAmountMills } from '@bank/domain/money/mills';
import { listAnsweredRequests } from '@bank/domain/requests/listAnsweredRequests';
import type { ChildRequest } from '@bank/domain/requests/request';
import { useBank, useToday, useWaitingIds } from '../../state/bankHooks';
import { useIsOnline } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { useFormat } from '../../ui/FormatContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { formatRequestNote, REQUEST_KINDS } from './requestKinds';

const BADGES_BY_STATUS = {
  WAITING: { label: 'Waiting', tone: 'warning' },
  APPROVED: { label: 'Yes!', tone: 'success' },
  DECLINED: { label: 'Not this time', tone: 'neutral' },
} as const;

interface ChildRequestsProps {
  childId: string;
  /** The maximum age and number of the answered requests. */
  answerLimits?: { dayCount: number; rowCount: number };
}

/** A child's waiting requests and latest answers. Renders nothing when there are none. */
export function ChildRequests({
  childId,
  answerLimits = { dayCount: 7, rowCount: 3 },
}: ChildRequestsProps) {
  const bank = useBank();
  const fromDay = addDays(useToday(), -answerLimits.dayCount);
  const waiting = listChildWaitingRequests(bank, childId);
  const answered = listAnsweredRequests(bank, childId, fromDay).slice(0, answerLimits.rowCount);
  const requests = [...waiting.reverse(), ...answered];
  if (requests.length === 0) return null;
  return (
    <Section title="You asked" gap="none">
      {requests.map((request) => (
        <ChildRequestRow key={request.id} request={request} />
      ))}
    </Section>
  );
}

function ChildRequestRow({ request }: { request: ChildRequest }) {
  const { formatMoney } = useFormat();
  const isOnline = useIsOnline();
  const isUnsent = useWaitingIds().has(request.id);
  const { icon, describeForChild } = REQUEST_KINDS[request.kind];
  return (
    <ListRow
      icon={icon}
      title={describeForChild(formatMoney(getAmountMills(request)))}
      description={formatRequestNote(request)}
      trailing={<Badge {...BADGES_BY_STATUS[request.status]} />}
    >
      {request.reply !== '' && <AppText variant="label">“{request.reply}”</AppText>}
      {isUnsent && !isOnline && <AppText variant="secondary">Sends when you are online</AppText>}
    </ListRow>
  );
}
