import type { Rows } from '@bank/domain/bank/tables';
import { getAmountMills, sumMills } from '@bank/domain/money/mills';
import { mdiCalendarCheckOutline } from '@mdi/js';
import { useFormat } from '../../ui/FormatContext';
import { Notice } from '../../ui/Notice';
import { describeNextPayday } from './describeSchedule';

/** Shows the back pay and the next payday in `rows`, the result of a change to a schedule. */
export function PaydayPreview({ rows: { schedules = [], transactions = [] } }: { rows: Rows }) {
  const { formatDay, formatMoney } = useFormat();
  const [schedule] = schedules;
  if (!schedule) return null;

  const paydays = [...new Set(transactions.map(({ date }) => date))].map(formatDay);
  if (paydays.length === 0) {
    return <Notice icon={mdiCalendarCheckOutline} message={describeNextPayday(schedule)} />;
  }
  const totalMills = sumMills(transactions.map(getAmountMills));
  const period =
    paydays.length === 1
      ? `For ${paydays[0]}`
      : `Back pay: ${paydays.length} paydays from ${paydays[0]}`;
  return (
    <Notice
      icon={mdiCalendarCheckOutline}
      title={`${formatMoney(totalMills)} is paid when you save`}
      message={`${period}\n${describeNextPayday(schedule)}`}
    />
  );
}
