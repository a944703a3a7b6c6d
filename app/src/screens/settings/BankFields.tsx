import { familySchema } from '@bank/domain/family/family';
import { CURRENCY_CODES, getCurrencyName } from '@bank/domain/money/currencies';
import { withFieldGroup } from '../../ui/form/useAppForm';
import { createTextValidator } from '../../ui/form/validators';

/** Each name constructs an `Intl.NumberFormat`, so labels are computed on first use. */
function createCurrencyOption(code: string) {
  let label: string | undefined;
  return {
    value: code,
    get label() {
      label ??= `${getCurrencyName(code)} (${code})`;
      return label;
    },
  };
}

// The app's language is English, so the currencies of English-speaking countries come first.
const LEADING_CODES = ['EUR', 'GBP', 'USD', 'CAD', 'AUD', 'NZD'];

const currencyOptions = [...new Set([...LEADING_CODES, ...CURRENCY_CODES])].map(
  createCurrencyOption,
);

const validateBankName = createTextValidator(familySchema.shape.bankName);

export const BankFields = withFieldGroup({
  defaultValues: { bankName: '', currency: '' },
  render: ({ group }) => (
    <>
      <group.AppField name="bankName" validators={{ onSubmit: validateBankName }}>
        {(field) => (
          <field.TextField
            label="Bank name"
            placeholder="The Family Bank"
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </group.AppField>
      <group.AppField name="currency">
        {(field) => <field.PickerField label="Currency" options={currencyOptions} />}
      </group.AppField>
    </>
  ),
});

export const BANK_FIELD_NAMES = { bankName: 'bankName', currency: 'currency' } as const;
