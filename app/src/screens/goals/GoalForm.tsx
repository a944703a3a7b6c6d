import { getFamilyScale } from '@bank/domain/bank/queries';
import { pickChangedFields } from '@bank/domain/changes/createChange';
import { DEFAULT_GOAL_EMOJI, type Goal, goalSchema } from '@bank/domain/goals/goal';
import { getAmountMills, getExactScale, toAmount } from '@bank/domain/money/mills';
import { mdiDeleteOutline } from '@mdi/js';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useCreateId } from '../../state/deviceHooks';
import { useEdits } from '../../state/useEdits';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { useAmountInput } from '../../ui/form/useAmountInput';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSaveError } from '../../ui/form/useSaveError';
import { createTextValidator } from '../../ui/form/validators';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { EmojiChoice } from './EmojiChoice';

const validateName = createTextValidator(goalSchema.shape.name);

/** Adds a goal, or edits `goal`. */
export function GoalForm({ childId, goal }: { childId: string; goal?: Goal }) {
  const closeScreen = useCloseScreen();
  const confirmAction = useConfirm();
  const { submitEdit } = useEdits();
  const [newId] = useState(useCreateId());
  const [original] = useState(goal);
  const familyScale = getFamilyScale(useBank());
  const originalMills = original ? getAmountMills(original) : 0;
  const priceInput = useAmountInput(getExactScale(originalMills, familyScale));
  const { errorMessage, showSaveError } = useSaveError({ name: 'name', amountMinor: 'price' });

  const form = useAppForm({
    defaultValues: {
      name: original?.name ?? '',
      price: original ? priceInput.format(originalMills) : '',
      emoji: original?.emoji ?? DEFAULT_GOAL_EMOJI,
    },
    async onSubmit({ value, formApi }) {
      const amount = toAmount(priceInput.parse(value.price) ?? 0, familyScale);
      const fields = { name: value.name.trim(), emoji: value.emoji, ...amount };
      const row = original
        ? { id: original.id, ...pickChangedFields(original, fields) }
        : { id: newId, childId, ...fields };
      const result = await submitEdit({ table: 'goals', row });
      if (result.ok) closeScreen();
      else showSaveError(formApi, result);
    },
  });
  const disableDiscardGuard = useDiscardGuard(form);

  async function deleteGoal({ id, name }: Goal) {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'The money stays in Savings, and counts towards the next goal.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await submitEdit({ table: 'goals', row: { id, deleted: true } });
    if (!result.ok) {
      showSaveError(form, result);
      return;
    }
    disableDiscardGuard();
    closeScreen();
  }

  return (
    <form.AppForm>
      <Screen
        title={original ? 'Edit goal' : 'Add goal'}
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Save" />}
      >
        <form.AppField name="name" validators={{ onSubmit: validateName }}>
          {(field) => <field.TextField label="Name" autoFocus={!original} autoComplete="off" />}
        </form.AppField>
        <form.AppField name="price" validators={{ onSubmit: priceInput.validate }}>
          {(field) => <field.AmountField label="Price" />}
        </form.AppField>
        <form.Field name="emoji">
          {(field) => <EmojiChoice value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
        {original && (
          <Button
            variant="danger"
            icon={mdiDeleteOutline}
            label="Delete goal"
            onPress={() => deleteGoal(original)}
          />
        )}
      </Screen>
    </form.AppForm>
  );
}
