// The model's own money and calendar arithmetic. It shares no code with the domain.

const DAY_MS = 86_400_000;

export function toThousandths(minor: number, scale: number): number {
  return minor * 10 ** (3 - scale);
}

/** Returns the effect of `transactions` on a balance, in thousandths. */
export function sumTransactions(transactions): number {
  let sum = 0;
  for (const { kind, amountMinor, scale } of transactions) {
    sum += toThousandths(amountMinor, scale) * (kind === 'WITHDRAWAL' ? -1 : 1);
  }
  return sum;
}

/** balance × percent ÷ 100 ÷ 12, rounded half to even at `scale`, in thousandths. */
export function calculateMonthlyInterest(
  balance: number,
  annualPercent: number,
  scale: number,
): number {
  const dividend = BigInt(balance) * BigInt(Math.round(annualPercent * 100));
  const divisor = BigInt(100 * 100 * 12 * toThousandths(1, scale));
  const quotient = dividend / divisor;
  const doubledRemainder = 2n * (dividend % divisor);
  const roundsUp =
    doubledRemainder > divisor || (doubledRemainder === divisor && quotient % 2n === 1n);
  return toThousandths(Number(quotient) + (roundsUp ? 1 : 0), scale);
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Swedish dates are written yyyy-mm-dd. */
export function getLocalDate(epochMs: number, timeZone: string): string {
  return new Date(epochMs).toLocaleDateString('sv-SE', { timeZone });
}

export function isPayday({ every, startDate }, date: string): boolean {
  const elapsedDays = (Date.parse(date) - Date.parse(startDate)) / DAY_MS;
  if (every === 'WEEK') return elapsedDays % 7 === 0;
  if (every === 'FORTNIGHT') return elapsedDays % 14 === 0;
  const isLastOfMonth = shiftDate(date, 1).endsWith('-01');
  return (
    date.slice(8) === startDate.slice(8) || (isLastOfMonth && date.slice(8) < startDate.slice(8))
  );
}
