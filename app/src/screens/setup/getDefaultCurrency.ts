export function getDefaultCurrency(deviceCurrency: string | null): string {
  return deviceCurrency ?? 'EUR';
}
