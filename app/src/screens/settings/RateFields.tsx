import { hasLowSavingsRate } from '@bank/domain/family/family';
import { annualRateSchema, parseRate } from '@bank/domain/interest/rate';
import { useStore } from '@tanstack/react-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { withFieldGroup } from '../../ui/form/useAppForm';
import { createPercentValidator } from '../../ui/form/validators';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/theme/tokens';
import { useFontScale } from '../../ui/useFontScale';

const RATES = [
  { name: 'everydayRate', label: 'Everyday rate' },
  { name: 'savingsRate', label: 'Savings rate' },
  { name: 'bonusRate', label: 'Bonus rate' },
] as const;

const MIN_FIELD_WIDTH = 104;

const validateRate = createPercentValidator(annualRateSchema);

export const RateFields = withFieldGroup({
  defaultValues: { everydayRate: '', savingsRate: '', bonusRate: '' },
  render: function RateFieldGroup({ group }) {
    const isSavingsRateLow = useStore(group.store, ({ values }) =>
      hasLowSavingsRate({
        everydayRate: parseRate(values.everydayRate),
        savingsRate: parseRate(values.savingsRate),
      }),
    );
    const fontScale = useFontScale();
    const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
    return (
      <>
        <AppText variant="secondary">
          Rates are for a year, and interest is paid monthly. The bonus is extra, for a month with a
          lodgement and no withdrawal.
        </AppText>
        <View style={styles.fields}>
          {RATES.map(({ name, label }) => (
            <View key={name} style={fieldStyle}>
              <group.AppField name={name} validators={{ onSubmit: validateRate }}>
                {(field) => <field.PercentField label={label} selectTextOnFocus />}
              </group.AppField>
            </View>
          ))}
        </View>
        {isSavingsRateLow && (
          <Notice
            tone="warning"
            title="Savings should be higher than Everyday"
            message="You can keep these rates, but money will grow more slowly in Savings."
          />
        )}
      </>
    );
  },
});

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export const RATE_FIELD_NAMES = {
  everydayRate: 'everydayRate',
  savingsRate: 'savingsRate',
  bonusRate: 'bonusRate',
} as const;
