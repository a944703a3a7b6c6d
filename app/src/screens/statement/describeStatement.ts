import { formatDay, formatMonth, formatMonthName } from '@bank/domain/calendar/formatDate';
import { formatRate } from '@bank/domain/interest/rate';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import { describeKind } from '@bank/domain/ledger/describeKind';
import { getSignedMills, isManualKind } from '@bank/domain/ledger/transaction';
import { formatMoney, formatSignedMoney, type MoneyFormat } from '@bank/domain/money/formatMoney';
import type { RunExplanation } from '@bank/domain/simulator/explainRun';
import type {
  AccountStatement,
  Statement,
  StatementPeriod,
  StatementTotals,
} from '@bank/domain/statements/buildStatement';
import { chooseQuestion } from '@bank/domain/statements/chooseQuestion';

const TONES = {
  LODGEMENT: 'moneyIn',
  WITHDRAWAL: 'moneyOut',
  INTEREST: 'interest',
  BONUS: 'interest',
} as const;

function formatPeriod({ from, to }: StatementPeriod): string {
  return from === to ? formatMonth(from) : from.slice(0, 4);
}

function describeBaseSum(run: RunExplanation, format: MoneyFormat): string {
  const { baseRate, teachingRate } = run.terms;
  const rate = teachingRate === null ? `${formatRate(baseRate)} ÷ 12` : formatRate(teachingRate);
  const sum = `${formatMoney(run.closingBeforeMills, format)} × ${rate} = ${formatMoney(run.uncappedBaseMills, format)}`;
  const isCapped = run.uncappedBaseMills > run.baseMills;
  return isCapped ? `${sum}, capped at ${formatMoney(run.baseMills, format)}` : sum;
}

function describeBonusSum(run: RunExplanation, format: MoneyFormat): string {
  if (!run.bonusApplied) {
    return run.forfeitingWithdrawal ? 'None: money was taken out' : 'None: nothing was put in';
  }
  return `${formatMoney(run.closingBeforeMills, format)} × ${formatRate(run.terms.bonusRate)} ÷ 12 = ${formatMoney(run.bonusMills, format)}`;
}

function describeAccount({ type, totals, entries, runs }: AccountStatement, format: MoneyFormat) {
  return {
    name: ACCOUNT_NAMES[type],
    opening: formatMoney(totals.openingMills, format),
    entries: entries.map(({ transaction, balanceMills }) => ({
      date: formatDay(transaction.date),
      kind: describeKind(transaction, type),
      note: transaction.note,
      tone: TONES[transaction.kind],
      amount: formatSignedMoney(getSignedMills(transaction), format),
      balance: formatMoney(balanceMills, format),
    })),
    sums: runs.map((run) => ({
      month: formatMonthName(run.month),
      base: describeBaseSum(run, format),
      bonus: describeBonusSum(run, format),
    })),
    hasImportedInterest: entries.some(
      ({ transaction }) => !isManualKind(transaction.kind) && transaction.importId !== null,
    ),
  };
}

/** Each row has the amounts of Everyday, Savings and both together. */
function describeSummary({ accounts, totals }: Statement, format: MoneyFormat) {
  const columns = [...accounts.map((account) => account.totals), totals];
  const describeRow = (label: string, formatCell: (column: StatementTotals) => string) => ({
    label,
    amounts: columns.map(formatCell),
  });
  const hasTransfers = columns.some((column) => column.movedMills !== 0);
  const moved = describeRow('Moved', (column) => formatSignedMoney(column.movedMills, format));
  return [
    describeRow('At the start', (column) => formatMoney(column.openingMills, format)),
    describeRow('Put in', (column) => formatSignedMoney(column.putInMills, format)),
    describeRow('Taken out', (column) => formatSignedMoney(-column.takenOutMills, format)),
    ...(hasTransfers ? [moved] : []),
    describeRow('Interest and bonus', (column) => formatSignedMoney(column.interestMills, format)),
    describeRow('At the end', (column) => formatMoney(column.closingMills, format)),
  ];
}

export type StatementText = ReturnType<typeof describeStatement>;

/** The statement's words and formatted figures, for the screen and for the printed page. */
export function describeStatement(statement: Statement, format: MoneyFormat) {
  const { bankName, child, period, lastDay, totals, accounts } = statement;
  return {
    bankName,
    title: `${child.name}'s statement`,
    period: formatPeriod(period),
    lastDay: formatDay(lastDay),
    closing: formatMoney(totals.closingMills, format),
    summary: describeSummary(statement, format),
    accounts: accounts.map((account) => describeAccount(account, format)),
    question: chooseQuestion(statement, format),
  };
}
