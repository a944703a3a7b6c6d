import { isCurrency } from '../money/currencies';
import type { ColumnRole } from './columnRoles';
import { type Cell, getExcerpt, indexLabels, normaliseLabel } from './sheet';

const ROLES_BY_HEADER = indexLabels<ColumnRole>({
  date: `date, dates, when, transaction date, posted date, posting date, post date, date posted,
    booking date, completed date, value date, week ending, week of, timestamp, datum, buchungstag,
    fecha, data, dato`,
  amount: `amount, amt, sum, value, net, net amount, change, money, transaction amount, betrag,
    montant, importe, importo, bedrag, belopp, valor`,
  moneyIn: `in, money in, paid in, amount in, cash in, inflow, income, credit, credits,
    credit amount, deposit, deposits, deposited, deposit amount, lodgement, lodgements, lodged,
    received, earned, added, saved, allowance, pocket money, gifts, einnahme, einnahmen, haben,
    ingreso, ingresos`,
  moneyOut: `out, money out, paid out, amount out, cash out, outflow, expense, expenses, debit,
    debits, debit amount, withdrawal, withdrawals, withdrawn, withdraw, withdrawal amount, spent,
    spend, spending, taken out, purchases, ausgabe, ausgaben, soll, gasto, gastos`,
  interest: 'interest, interest paid, interest earned, interest added, monthly interest, zinsen',
  kind: `kind, type, transaction type, direction, in out, in or out, debit credit, credit debit,
    dr cr, cr dr, deposit withdrawal, typ, art, tipo`,
  note: `note, notes, description, comment, comments, memo, text, details, detail, narrative,
    particulars, payee, merchant, reason, item, what, what for, for, purpose, remarks, beschreibung,
    verwendungszweck, notiz, libelle, concepto, descripcion, omschrijving`,
  balance: `balance, bal, running balance, running total, closing balance, ending balance,
    end balance, new balance, account balance, total, saldo, kontostand, solde`,
  child: 'child, kid, child name, child s name',
  account: 'account, account name, account type',
});

/** Ignores case, punctuation and units, as in "AMOUNT (€)" or "Amount EUR". */
export function findHeaderRole(header: Cell): ColumnRole | undefined {
  const words = normaliseLabel(getExcerpt(header).replace(/[([].*[)\]]/, '')).split(' ');
  const label = words.filter((word) => !isCurrency(word.toUpperCase())).join(' ');
  // In "Amount in EUR" and "Amount in €", "in" belongs to the unit.
  const hasUnit = / in +[^\s([]/i.test(getExcerpt(header));
  return ROLES_BY_HEADER.get(hasUnit && label === 'amount in' ? 'amount' : label);
}
