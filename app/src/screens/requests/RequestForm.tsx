import { getChildLedger, getFamilyScale } from '@bank/domain/bank/queries';
import { DEFAULT_GOAL_EMOJI } from '@bank/domain/goals/goal';
import { getBalanceMills } from '@bank/domain/ledger/account';
import { type Mills, toAmount } from '@bank/domain/money/mills';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useBank, useToday } from '../../state/bankHooks';
import { useCreateId } from '../../state/deviceHooks';
import { useEdits } from '../../state/useEdits';
import { useAmountInput } from '../../ui/form/useAmountInput';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useFormat } from '../../ui/FormatContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { EmojiChoice } from '../goals/EmojiChoice';
import { WithdrawalImpact } from '../goals/WithdrawalImpact';
import { REQUEST_FORMS, type RequestFormKind } from './requestForms';

interface RequestFormProps {
  childId: string;
  kind: RequestFormKind;
}

export function RequestForm({ childId, kind }: RequestFormProps) {
  const { title, amountLabel, note } = REQUEST_FORMS[kind];
  const closeScreen = useCloseScreen();
  const scale = getFamilyScale(useBank());
  const amountInput = useAmountInput(scale);
  const { submitEdit } = useEdits();
  const showSnackbar = useSnackbar();
  const [id] = useState(useCreateId());
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { amount: '', note: '', emoji: DEFAULT_GOAL_EMOJI },
    async onSubmit({ value }) {
      const amount = toAmount(amountInput.parse(value.amount) ?? 0, scale);
      const emoji = kind === 'GOAL' ? value.emoji : null;
      const row = { id, childId, kind, ...amount, note: value.note.trim(), emoji };
      const result = await submitEdit({ table: 'requests', row });
      if (!result.ok) return setErrorMessage(result.message);
      showSnackbar({ message: 'Asked! Now wait for a grown-up to answer.' });
      closeScreen();
    },
  });
  const mills = useStore(form.store, (state) => amountInput.parse(state.values.amount));
  useDiscardGuard(form);

  return (
    <form.AppForm>
      <Screen
        title={title}
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Ask" />}
      >
        <form.AppField name="amount" validators={{ onSubmit: amountInput.validate }}>
          {(field) => <field.AmountField label={amountLabel} large autoFocus />}
        </form.AppField>
        {note !== null && (
          <form.AppField name="note" validators={{ onSubmit: note.schema }}>
            {(field) => <field.TextField label={note.label} autoComplete="off" />}
          </form.AppField>
        )}
        {kind === 'GOAL' ? (
          <form.Field name="emoji">
            {(field) => <EmojiChoice value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        ) : (
          <BalanceNotices childId={childId} kind={kind} mills={mills} />
        )}
      </Screen>
    </form.AppForm>
  );
}

function BalanceNotices({ childId, kind, mills }: RequestFormProps & { mills: Mills | null }) {
  const { account } = getChildLedger(useBank(), childId, 'EVERYDAY');
  const today = useToday();
  const { formatMoney } = useFormat();
  const balanceMills = getBalanceMills(account);
  const balanceText = `You have ${formatMoney(balanceMills)} in Everyday.`;

  if (mills === null) return <Notice message={balanceText} />;
  if (mills > balanceMills) {
    const shortfall = formatMoney(mills - balanceMills);
    return <Notice tone="warning" message={`${balanceText} You need ${shortfall} more.`} />;
  }
  return (
    <>
      <Notice message={`${balanceText} That would leave ${formatMoney(balanceMills - mills)}.`} />
      <WithdrawalImpact
        accountId={account.id}
        mills={mills}
        date={today}
        isTransfer={kind === 'SAVE'}
      />
    </>
  );
}
