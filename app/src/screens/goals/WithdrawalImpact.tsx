import { formatMonthName } from '@bank/domain/calendar/formatDate';
import { getMonth } from '@bank/domain/calendar/month';
import {
  getWithdrawalImpact,
  type GoalDelay,
  type ProposedWithdrawal,
} from '@bank/domain/simulator/withdrawalImpact';
import { mdiLightbulbOnOutline } from '@mdi/js';
import { useDeferredValue, useMemo } from 'react';
import { useBank, useToday } from '../../state/bankHooks';
import { getDayError } from '../../ui/form/validators';
import { useFormat } from '../../ui/FormatContext';
import { formatDayCount } from '../../ui/formatDuration';
import { Notice } from '../../ui/Notice';

function describeGoalDelay({ goal, dayCount }: GoalDelay): string {
  const title = `${goal.emoji} ${goal.name}`;
  return dayCount === null
    ? `${title} would be out of reach until more is saved.`
    : `${title} would take ${formatDayCount(dayCount)} longer.`;
}

/** Says what a new withdrawal costs beyond its amount. Renders nothing if it costs nothing more. */
export function WithdrawalImpact({ accountId, mills, date, isTransfer }: ProposedWithdrawal) {
  const bank = useBank();
  const today = useToday();
  const { formatMoney } = useFormat();
  const deferredMills = useDeferredValue(mills);
  const impact = useMemo(() => {
    if (getDayError(date) !== undefined) return null;
    return getWithdrawalImpact(bank, { accountId, mills: deferredMills, date, isTransfer }, today);
  }, [bank, accountId, deferredMills, date, isTransfer, today]);
  if (impact === null) return null;

  const sentences = [];
  if (impact.forfeitedBonusMills > 0) {
    const bonus = formatMoney(impact.forfeitedBonusMills);
    sentences.push(`This gives up ${formatMonthName(getMonth(date))}'s bonus of ${bonus}.`);
  }
  if (impact.goalDelay !== null) sentences.push(describeGoalDelay(impact.goalDelay));
  if (sentences.length === 0) return null;
  return <Notice tone="warning" icon={mdiLightbulbOnOutline} message={sentences.join(' ')} />;
}
