import { hasLowSavingsRate } from '@bank/domain/family/family';
import { annualRateSchema, parseRate } from '@bank/domain/interest/rate';
import { useStore } from '@tanstack/react-form';
import { withFieldGroup } from '../../ui/form/useAppForm';
import { getSchemaError } from '../../ui/form/validators';
import { Notice } from '../../ui/Notice';

const RATES = [
  { name: 'everydayRate', label: 'Everyday rate', hint: 'Paid on money for spending.' },
  { name: 'savingsRate', label: 'Savings rate', hint: 'Paid on money that is put away.' },
  {
    name: 'bonusRate',
    label: 'Bonus rate',
    hint: 'Extra for a month with a lodgement and no withdrawal.',
  },
] as const;

function validateRate({ value }: { value: string }) {
  return getSchemaError(annualRateSchema, parseRate(value));
}

export const RateFields = withFieldGroup({
  defaultValues: { everydayRate: '', savingsRate: '', bonusRate: '' },
  render: function RateFieldGroup({ group }) {
    const isSavingsRateLow = useStore(group.store, ({ values }) =>
      hasLowSavingsRate({
        everydayRate: parseRate(values.everydayRate),
        savingsRate: parseRate(values.savingsRate),
      }),
    );
    return (
      <>
        {RATES.map(({ name, label, hint }) => (
          <group.AppField key={name} name={name} validators={{ onSubmit: validateRate }}>
            {(field) => (
              <>
                <field.PercentField label={label} hint={hint} suffix="% a year" selectTextOnFocus />
                {name === 'savingsRate' && isSavingsRateLow && (
                  <Notice
                    tone="warning"
                    title="Savings should be higher than Everyday"
                    message="You can keep these rates, but saving will earn less than spending money does."
                  />
                )}
              </>
            )}
          </group.AppField>
        ))}
      </>
    );
  },
});

export const RATE_FIELD_NAMES = {
  everydayRate: 'everydayRate',
  savingsRate: 'savingsRate',
  bonusRate: 'bonusRate',
} as const;
