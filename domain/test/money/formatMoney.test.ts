import { LIMITS } from '../../src/limits';
import { CURRENCY_CODES, getCurrencyName, getCurrencyScale } from '../../src/money/currencies';
import { formatMoney, formatSignedMoney, getCurrencySymbol } from '../../src/money/formatMoney';

test.each([
  ['en-IE', 'EUR', 0, '€0.00'],
  ['en-IE', 'EUR', 500_000, '€500.00'],
  ['en-IE', 'EUR', -4990, '−€4.99'],
  ['en-IE', 'EUR', LIMITS.balanceMills - 1, '€99,999,999,999.999'],
  ['en-US', 'JPY', 20_000, '¥20'],
  ['en-US', 'JPY', 20_330, '¥20.33'],
  ['ko-KR', 'KRW', 500_000_000, '₩500,000'],
  ['en-GB', 'LYD', 463_872, 'LYD\u00A0463.872'],
  ['en-GB', 'HUF', 20_000, 'HUF\u00A020.00'],
  ['de-DE', 'EUR', 1_659_840, '1.659,84\u00A0€'],
])('in %s with %s, %d mills is %s', (locale, currency, mills, expected) => {
  expect(formatMoney(mills, { locale, currency })).toBe(expected);
});

test('a signed positive amount has a plus sign', () => {
  expect(formatSignedMoney(250, { locale: 'en-IE', currency: 'EUR' })).toBe('+€0.25');
});

test('the symbol is found after the digits too', () => {
  expect(getCurrencySymbol({ locale: 'de-DE', currency: 'EUR' })).toBe('€');
});

test('a currency has an English name', () => {
  expect(getCurrencyName('GBP')).toBe('British pound');
});

test.each(['MGA', 'MRU'])('%s has two decimals', (code) => {
  expect(getCurrencyScale(code)).toBe(2);
});

test.each(['XAU', 'CLF', 'USN'])('%s is not offered', (code) => {
  expect(CURRENCY_CODES).not.toContain(code);
});
