import { getFamilyScale, listChildren } from '@bank/domain/bank/queries';
import { pickChangedFields } from '@bank/domain/changes/createChange';
import { type Job, jobSchema } from '@bank/domain/jobs/job';
import { getAmountMills, getExactScale, toAmount } from '@bank/domain/money/mills';
import { mdiDeleteOutline } from '@mdi/js';
import { useState } from 'react';
import { useBank } from '../../state/bankHooks';
import { useCreateId } from '../../state/deviceHooks';
import { useEdits } from '../../state/useEdits';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { useConfirm } from '../../ui/ConfirmProvider';
import { FieldFrame } from '../../ui/FieldFrame';
import { useAmountInput } from '../../ui/form/useAmountInput';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { REPEAT_NAMES } from './repeatNames';

const ANY_CHILD = 'any';
const CHILD_LABEL = 'Who can do it';
const REPEAT_OPTIONS = Object.entries(REPEAT_NAMES).map(([value, label]) => ({ value, label }));

/** Edits `initialJob`, or adds a job without it. `initialJob` must not change between renders. */
export function JobForm({ initialJob }: { initialJob?: Job }) {
  const closeScreen = useCloseScreen();
  const bank = useBank();
  const { submitEdit } = useEdits();
  const confirmAction = useConfirm();
  const [newId] = useState(useCreateId());
  const [errorMessage, setErrorMessage] = useState<string>();
  const id = initialJob?.id ?? newId;
  const initialMills = initialJob ? getAmountMills(initialJob) : 0;
  const scale = getExactScale(initialMills, getFamilyScale(bank));
  const amountInput = useAmountInput(scale);

  const form = useAppForm({
    defaultValues: {
      title: initialJob?.title ?? '',
      amount: initialJob ? amountInput.format(initialMills) : '',
      repeat: initialJob?.repeat ?? 'WEEKLY',
      childId: initialJob?.childId ?? ANY_CHILD,
    },
    async onSubmit({ value }) {
      const fields = {
        title: value.title.trim(),
        ...toAmount(amountInput.parse(value.amount) ?? 0, scale),
        repeat: value.repeat,
        childId: value.childId === ANY_CHILD ? null : value.childId,
      };
      const changedFields = initialJob ? pickChangedFields(initialJob, fields) : fields;
      const result = await submitEdit({ table: 'jobs', row: { id, ...changedFields } });
      if (!result.ok) return setErrorMessage(result.message);
      closeScreen();
    },
  });
  const disableDiscardGuard = useDiscardGuard(form);

  async function confirmAndDelete() {
    const isConfirmed = await confirmAction({
      title: 'Delete this job?',
      message: 'Money that was already paid for it stays.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await submitEdit({ table: 'jobs', row: { id, deleted: true } });
    if (!result.ok) return setErrorMessage(result.message);
    disableDiscardGuard();
    closeScreen();
  }

  const childOptions = [
    { value: ANY_CHILD, label: 'Any child' },
    ...listChildren(bank).map((child) => ({ value: child.id, label: child.name })),
  ];
  return (
    <form.AppForm>
      <Screen
        title={initialJob ? 'Edit job' : 'Add job'}
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Save" />}
      >
        <form.AppField name="title" validators={{ onSubmit: jobSchema.shape.title }}>
          {(field) => <field.TextField label="Job" autoFocus={!initialJob} autoComplete="off" />}
        </form.AppField>
        <form.AppField name="amount" validators={{ onSubmit: amountInput.validate }}>
          {(field) => <field.AmountField label="Amount" />}
        </form.AppField>
        {initialJob ? (
          <>
            <AppText variant="secondary">
              To change who can do it or how often, add a new job and delete this one.
            </AppText>
            <Button
              variant="danger"
              icon={mdiDeleteOutline}
              label="Delete job"
              onPress={() => void confirmAndDelete()}
            />
          </>
        ) : (
          <>
            <form.AppField name="repeat">
              {(field) => <field.ChoiceField label="How often" options={REPEAT_OPTIONS} />}
            </form.AppField>
            <form.Field name="childId">
              {(field) => (
                <FieldFrame label={CHILD_LABEL} hint="A job for any child is paid to only one.">
                  <Chips
                    label={CHILD_LABEL}
                    options={childOptions}
                    value={field.state.value}
                    onChange={field.handleChange}
                  />
                </FieldFrame>
              )}
            </form.Field>
          </>
        )}
      </Screen>
    </form.AppForm>
  );
}
