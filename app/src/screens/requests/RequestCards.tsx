import { getChildLedger } from '@bank/domain/bank/queries';
import { getWeekStart } from '@bank/domain/calendar/day';
import { getBalanceMills } from '@bank/domain/ledger/account';
import { getAmountMills } from '@bank/domain/money/mills';
import type { ChildRequest } from '@bank/domain/requests/request';
import { createApprovalEdit } from '@bank/domain/requests/requestEdits';
import { mdiCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useBank, useToday } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useFormat } from '../../ui/FormatContext';
import { Grid } from '../../ui/Grid';
import { LeafCard } from '../../ui/LeafCard';
import { RequestSummary } from './RequestSummary';

const MIN_CARD_WIDTH = 340;

interface RequestCardsProps {
  requests: readonly ChildRequest[];
  onApprove: (requestId: string) => void;
}

export function RequestCards({ requests, onApprove }: RequestCardsProps) {
  return (
    <Grid minItemWidth={MIN_CARD_WIDTH}>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} onApprove={() => onApprove(request.id)} />
      ))}
    </Grid>
  );
}

function RequestCard({ request, onApprove }: { request: ChildRequest; onApprove: () => void }) {
  const navigation = useNavigation();
  const child = useBank().children.getLive(request.childId);
  const today = useToday();
  const { checkEdit } = useEdits();
  const { formatMoney } = useFormat();
  if (child === undefined) return null;

  const approval = checkEdit(createApprovalEdit(request.id, today));
  const isWaiting = request.status === 'WAITING';
  const approveLabel = request.status === 'APPROVED' ? 'Approved' : 'Approve';
  const subject = `${request.note || formatMoney(getAmountMills(request))} for ${child.name}`;
  return (
    <LeafCard style={styles.card}>
      <RequestSummary request={request} child={child}>
        <RequestContext request={request} />
        {isWaiting && !approval.ok && (
          <AppText variant="secondary" tone="error">
            {approval.message}
          </AppText>
        )}
      </RequestSummary>
      <ButtonRow>
        <Button
          variant="tonal"
          label="Decline"
          accessibilityLabel={`Decline ${subject}`}
          disabled={!isWaiting}
          onPress={() => navigation.navigate('DeclineRequest', { requestId: request.id })}
        />
        <Button
          icon={mdiCheck}
          label={approveLabel}
          accessibilityLabel={`${approveLabel} ${subject}`}
          disabled={!isWaiting || !approval.ok}
          onPress={onApprove}
        />
      </ButtonRow>
    </LeafCard>
  );
}

/** The balance that an approval draws on, or the week of a job that was not done this week. */
function RequestContext({ request }: { request: ChildRequest }) {
  const { account } = getChildLedger(useBank(), request.childId, 'EVERYDAY');
  const currentWeek = getWeekStart(useToday());
  const { formatDay, formatMoney } = useFormat();

  if (request.kind === 'SPEND' || request.kind === 'SAVE') {
    const balance = formatMoney(getBalanceMills(account));
    return <AppText variant="secondary">Everyday has {balance}</AppText>;
  }
  if (request.week === null || request.week === currentWeek) return null;
  return <AppText variant="secondary">In the week of {formatDay(request.week)}</AppText>;
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
