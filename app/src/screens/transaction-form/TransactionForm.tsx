import { getChildLedger } from '@bank/domain/bank/queries';
import { noteSchema } from '@bank/domain/bank/text';
import { formatMonth } from '@bank/domain/calendar/formatDate';
import { REFUSAL_MESSAGES } from '@bank/domain/changes/refusal';
import { ACCOUNT_NAMES, getBalanceMills, type AccountType } from '@bank/domain/ledger/account';
import { findEntry } from '@bank/domain/ledger/entry';
import type { EntryLock } from '@bank/domain/ledger/getEntryLock';
import { KIND_NAMES, manualKindSchema, type ManualKind } from '@bank/domain/ledger/transaction';
import { mdiLockOutline, mdiTrashCanOutline } from '@mdi/js';
import { useStore } from '@tanstack/react-form';
import { useBank, useToday } from '../../state/bankHooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { createTextValidator, getDayError } from '../../ui/form/validators';
import { useFormat } from '../../ui/FormatContext';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatAccountName, type ChildAccount } from '../account/AccountScope';
import { CorrectionDialog } from '../correction/CorrectionDialog';
import { WithdrawalImpact } from '../goals/WithdrawalImpact';
import type { EntrySource } from './EntrySource';
import { RecentNotes } from './RecentNotes';
import { useTransactionForm } from './useTransactionForm';

const KIND_OPTIONS = manualKindSchema.options.map((value) => ({ value, label: KIND_NAMES[value] }));
const NEW_ENTRY_TITLES = { LODGEMENT: 'Lodge money', WITHDRAWAL: 'Withdraw money' };

/** For a transfer's row in each account, the kind that it has when the money leaves each account. */
const TRANSFER_KINDS: Record<AccountType, Record<AccountType, ManualKind>> = {
  EVERYDAY: { EVERYDAY: 'WITHDRAWAL', SAVINGS: 'LODGEMENT' },
  SAVINGS: { EVERYDAY: 'LODGEMENT', SAVINGS: 'WITHDRAWAL' },
};

function describeLock({ month, isCorrectable }: EntryLock): string {
  return isCorrectable
    ? `Interest for ${formatMonth(month)} has been paid. A correction works it out again.`
    : `${formatMonth(month)} was imported with its interest paid, so it stays as it is.`;
}

export function TransactionForm({ child, ledger, source }: ChildAccount & { source: EntrySource }) {
  const bank = useBank();
  const today = useToday();
  const { formatMoney } = useFormat();
  const { form, amountInput, errorMessage, lock, correction, deleteEntry } = useTransactionForm(
    { child, ledger },
    source,
  );
  const { kind, amount, date } = useStore(form.store, (state) => state.values);
  useAnnouncement(lock ? REFUSAL_MESSAGES.MONTH_CLOSED : undefined);

  const { initial, original } = source;
  const isTransfer = initial.counterpartId !== null;
  const transferKinds = TRANSFER_KINDS[ledger.account.type];
  const directionOptions = [
    { value: transferKinds.EVERYDAY, label: 'To Savings' },
    { value: transferKinds.SAVINGS, label: 'To Everyday' },
  ];
  const transferSourceType = kind === transferKinds.EVERYDAY ? 'EVERYDAY' : 'SAVINGS';
  const { account } = isTransfer ? getChildLedger(bank, child.id, transferSourceType) : ledger;
  const takesMoneyOut = isTransfer || kind === 'WITHDRAWAL';
  const showsImpact = !original && !lock && takesMoneyOut;
  const newEntryTitle = isTransfer ? 'Move money' : NEW_ENTRY_TITLES[kind];

  const closedMonthActions = lock && (
    <>
      <Notice tone="warning" icon={mdiLockOutline} title={REFUSAL_MESSAGES.MONTH_CLOSED} />
      <ButtonRow>
        <Button disabled label="Save" onPress={form.handleSubmit} />
        {lock.isCorrectable && <form.SubmitButton label="Preview correction" />}
      </ButtonRow>
    </>
  );

  return (
    <form.AppForm>
      <Screen
        title={original ? 'Edit entry' : newEntryTitle}
        subtitle={isTransfer ? child.name : formatAccountName({ child, ledger })}
        width="form"
        errorMessage={errorMessage}
        headerActions={
          original && (
            <IconButton
              icon={mdiTrashCanOutline}
              label="Delete"
              onPress={() => void deleteEntry(findEntry(bank, original.id) ?? original)}
            />
          )
        }
        actions={closedMonthActions ?? <form.SubmitButton label="Save" />}
      >
        <form.AppField name="kind">
          {(field) => (
            <field.ChoiceField
              label={isTransfer ? 'Direction' : 'Kind'}
              options={isTransfer ? directionOptions : KIND_OPTIONS}
            />
          )}
        </form.AppField>
        <form.AppField name="amount" validators={{ onSubmit: amountInput.validate }}>
          {(field) => (
            <field.AmountField
              large
              label="Amount"
              autoFocus={initial.mills === undefined}
              placeholder={amountInput.format(0)}
              hint={`${ACCOUNT_NAMES[account.type]} has ${formatMoney(getBalanceMills(account))}`}
            />
          )}
        </form.AppField>
        {showsImpact && (
          <WithdrawalImpact
            accountId={account.id}
            mills={amountInput.parse(amount)}
            date={date}
            isTransfer={isTransfer}
          />
        )}
        <form.AppField name="note" validators={{ onSubmit: createTextValidator(noteSchema) }}>
          {(field) => (
            <>
              <field.TextField label="Note" placeholder="Optional" autoComplete="off" />
              <RecentNotes
                ledger={ledger}
                kind={kind}
                isTransfer={isTransfer}
                onSelect={field.handleChange}
              />
            </>
          )}
        </form.AppField>
        <form.AppField name="date" validators={{ onSubmit: ({ value }) => getDayError(value) }}>
          {(field) => (
            <field.DateField
              label="Date"
              max={today}
              hint={lock ? describeLock(lock) : undefined}
            />
          )}
        </form.AppField>
      </Screen>
      {correction && <CorrectionDialog {...correction} />}
    </form.AppForm>
  );
}
