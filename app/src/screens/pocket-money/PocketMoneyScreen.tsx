import { listSchedules } from '@bank/domain/bank/queries';
import { isDay } from '@bank/domain/calendar/day';
import type { Child } from '@bank/domain/family/child';
import { describeRecurrence } from '@bank/domain/schedules/describeRecurrence';
import { scheduleSchema, type Schedule } from '@bank/domain/schedules/schedule';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { createPercentValidator, getDayError, getSchemaError } from '../../ui/form/validators';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child/ChildScope';
import { PaydayPreview } from './PaydayPreview';
import { PaymentSplit } from './PaymentSplit';
import { ScheduleStatusCard } from './ScheduleStatusCard';
import { useScheduleForm } from './useScheduleForm';

const FREQUENCY_OPTIONS = [
  { value: 'WEEK', label: 'Weekly' },
  { value: 'FORTNIGHT', label: 'Fortnightly' },
  { value: 'MONTH', label: 'Monthly' },
];

function validateStartDate({ value }: { value: string }) {
  return getDayError(value) ?? getSchemaError(scheduleSchema.shape.startDate, value);
}

const validateSavingsPercent = createPercentValidator(scheduleSchema.shape.savingsPercent);

export function PocketMoneyScreen({ route }: ScreenProps<'PocketMoney'>) {
  const { childId, scheduleId } = route.params;
  const bank = useBank();
  const [original] = useState(() => {
    const schedules = listSchedules(bank, childId);
    return schedules.find(({ id }) => id === scheduleId) ?? schedules[0];
  });
  return (
    <ChildScope childId={childId}>
      {(child) => <ScheduleForm child={child} original={original} />}
    </ChildScope>
  );
}

function ScheduleForm({ child, original }: { child: Child; original?: Schedule }) {
  const bank = useBank();
  const { form, amountInput, errorMessage, terms, previewRows, setPaused, endSchedule } =
    useScheduleForm(child.id, original);
  const values = useStore(form.store, (state) => state.values);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const schedule = original && bank.schedules.getLive(original.id);

  return (
    <form.AppForm>
      <Screen
        title="Pocket money"
        subtitle={child.name}
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Save" />}
      >
        {schedule && (
          <ScheduleStatusCard schedule={schedule} onSetPaused={setPaused} onEnd={endSchedule} />
        )}
        <form.AppField name="amount" validators={{ onSubmit: amountInput.validate }}>
          {(field) => (
            <field.AmountField
              large
              label="Amount"
              autoFocus={!original}
              placeholder={amountInput.format(0)}
            />
          )}
        </form.AppField>
        <form.AppField name="every">
          {(field) => <field.ChoiceField label="How often" options={FREQUENCY_OPTIONS} />}
        </form.AppField>
        <form.AppField name="startDate" validators={{ onSubmit: validateStartDate }}>
          {(field) => (
            <field.DateField
              label="First day"
              hint={isDay(values.startDate) ? `Paid ${describeRecurrence(values)}` : undefined}
            />
          )}
        </form.AppField>
        {hasChanges && previewRows && <PaydayPreview rows={previewRows} />}
        <form.AppField name="savingsPercent" validators={{ onSubmit: validateSavingsPercent }}>
          {(field) => (
            <field.PercentField
              selectTextOnFocus
              label="Share for Savings"
              hint="The rest goes to Everyday."
              inputMode="numeric"
            />
          )}
        </form.AppField>
        {terms && <PaymentSplit {...terms} />}
      </Screen>
    </form.AppForm>
  );
}
