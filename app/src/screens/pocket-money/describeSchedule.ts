import { formatDay } from '@bank/domain/calendar/formatDate';
import { formatMoney, type MoneyFormat } from '@bank/domain/money/formatMoney';
import { getAmountMills } from '@bank/domain/money/mills';
import { describeRecurrence } from '@bank/domain/schedules/describeRecurrence';
import type { Schedule } from '@bank/domain/schedules/schedule';

export function describeTerms(schedule: Schedule, format: MoneyFormat): string {
  return `${formatMoney(getAmountMills(schedule), format)} ${describeRecurrence(schedule)}`;
}

export function describeNextPayday({ nextPayday }: Schedule): string {
  return nextPayday === null ? 'Paused' : `Next payday: ${formatDay(nextPayday)}`;
}
