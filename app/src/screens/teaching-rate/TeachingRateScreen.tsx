import { addMonths, getMonth } from '@bank/domain/calendar/month';
import type { Child } from '@bank/domain/family/child';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useToday } from '../../state/bankHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { FieldFrame } from '../../ui/FieldFrame';
import { MonthSelector } from '../../ui/MonthSelector';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child/ChildScope';
import { TeachingCostCard } from './TeachingCostCard';
import { useTeachingForm } from './useTeachingForm';

const SUGGESTED_RATES = ['1', '2', '3', '5', '10'].map((value) => ({ value, label: `${value}%` }));
const MAX_START_DELAY_MONTHS = 12;

export function TeachingRateScreen({ route }: ScreenProps<'TeachingRate'>) {
  return (
    <ChildScope childId={route.params.childId}>
      {(child) => <TeachingRateForm child={child} />}
    </ChildScope>
  );
}

function TeachingRateForm({ child }: { child: Child }) {
  const latestMonth = addMonths(getMonth(useToday()), MAX_START_DELAY_MONTHS);
  const { form, errorMessage, validateRate, validateCap, proposedChild, removeTeachingRate } =
    useTeachingForm(child);

  return (
    <form.AppForm>
      <Screen
        title="Teaching rate"
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Save" />}
      >
        <AppText tone="muted">
          A yearly rate is too small for a child to notice. A monthly rate replaces it on{' '}
          {child.name}'s Savings.
        </AppText>
        <form.AppField name="rate" validators={{ onSubmit: validateRate }}>
          {(field) => (
            <>
              <field.PercentField label="Rate a month" />
              <Chips
                label="Suggested rates"
                options={SUGGESTED_RATES}
                onChange={field.handleChange}
              />
            </>
          )}
        </form.AppField>
        <TeachingCostCard proposedChild={proposedChild} />
        <form.AppField name="cap" validators={{ onSubmit: validateCap }}>
          {(field) => (
            <field.AmountField
              label="Monthly cap"
              hint="Optional: the most interest in one month. The bonus is extra."
            />
          )}
        </form.AppField>
        <form.Field name="from">
          {(field) => (
            <FieldFrame
              label="First month"
              hint="Months that are already calculated stay as they are."
            >
              <MonthSelector
                month={field.state.value}
                max={latestMonth}
                onChange={field.handleChange}
              />
            </FieldFrame>
          )}
        </form.Field>
        {child.teachingRate !== null && (
          <Button variant="danger" label="Remove teaching rate" onPress={removeTeachingRate} />
        )}
      </Screen>
    </form.AppForm>
  );
}
