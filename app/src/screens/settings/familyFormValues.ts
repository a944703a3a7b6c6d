import type { Family } from '@bank/domain/family/family';
import { parseRate } from '@bank/domain/interest/rate';
import { getDecimalMark } from '@bank/domain/money/formatMoney';

type RateName = 'everydayRate' | 'savingsRate' | 'bonusRate';

type FamilyFields = Pick<Family, 'bankName' | 'currency' | RateName>;

type FamilyFormValues = Record<keyof FamilyFields, string>;

export function formatFamilyFields(fields: FamilyFields, locale: string): FamilyFormValues {
  const formatPercent = (percent: number) =>
    percent.toFixed(2).replace('.', getDecimalMark(locale));
  return {
    bankName: fields.bankName,
    currency: fields.currency,
    everydayRate: formatPercent(fields.everydayRate),
    savingsRate: formatPercent(fields.savingsRate),
    bonusRate: formatPercent(fields.bonusRate),
  };
}

export function parseFamilyFields(values: FamilyFormValues): FamilyFields {
  return {
    bankName: values.bankName.trim(),
    currency: values.currency,
    everydayRate: parseRate(values.everydayRate),
    savingsRate: parseRate(values.savingsRate),
    bonusRate: parseRate(values.bonusRate),
  };
}
