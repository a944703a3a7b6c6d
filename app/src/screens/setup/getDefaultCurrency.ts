import { isCurrency } from '@bank/domain/money/currencies';

export function getDefaultCurrency(deviceCurrency: string | null): string {
  return deviceCurrency !== null && isCurrency(deviceCurrency) ? deviceCurrency : 'EUR';
}
