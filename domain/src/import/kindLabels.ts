import type { TransactionKind } from '../ledger/transaction';
import { type Cell, indexLabels, normaliseLabel } from './sheet';

/** The direction of a TRANSFER is the sign of its amount. */
export type StatedKind = TransactionKind | 'TRANSFER';

const KINDS_BY_LABEL = indexLabels<StatedKind>({
  LODGEMENT: `+, lodgement, lodgment, lodge, deposit, deposits, credit, cr, c, in, money in, paid in,
    income, inflow, received, earned, add, added, einzahlung, einnahme, ingreso`,
  WITHDRAWAL: `-, withdrawal, withdrawals, withdraw, withdrawn, debit, dr, out, money out, paid out,
    expense, outflow, spend, spent, spending, purchase, bought, auszahlung, ausgabe, gasto, retrait`,
  INTEREST: 'interest, interest paid, interest earned, interest payment, monthly interest, zinsen',
  BONUS: 'bonus, bonus interest',
  TRANSFER: 'transfer',
});

const INTEREST_NOTE = /\b(interest|zinsen|int[eé]r[eê]ts|intereses)\b/;
const OTHER_INTEREST_NOTE = /\b(no|without|of|special) interest\b|\binterest[ -](free|in)\b/;

export function findStatedKind(cell: Cell): StatedKind | undefined {
  return KINDS_BY_LABEL.get(normaliseLabel(cell) || String(cell));
}

/** Classifies money in by its note, such as "Monthly interest" or "Bonus interest for May". */
export function getKindFromNote(note: string): TransactionKind {
  const label = note.toLowerCase();
  if (!INTEREST_NOTE.test(label) || OTHER_INTEREST_NOTE.test(label)) return 'LODGEMENT';
  return label.includes('bonus') ? 'BONUS' : 'INTEREST';
}
