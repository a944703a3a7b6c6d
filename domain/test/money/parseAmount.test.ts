import fc from 'fast-check';
import { getCurrencyScale } from '../../src/money/currencies';
import { formatDecimal, formatMoney, getDecimalMark } from '../../src/money/formatMoney';
import { toMills } from '../../src/money/mills';
import { parseAmount, parseSignedAmount } from '../../src/money/parseAmount';

function getSyntax(locale, currency) {
  return { scale: getCurrencyScale(currency), decimalMark: getDecimalMark(locale) };
}

test.each([
  ['en-IE', 'EUR', '20', 20_000],
  ['en-IE', 'EUR', '20.0', 20_000],
  ['en-IE', 'EUR', '20.', 20_000],
  ['en-IE', 'EUR', '20,00', 20_000],
  ['en-IE', 'EUR', ' €20 ', 20_000],
  ['en-IE', 'EUR', '20 EUR', 20_000],
  ['en-IE', 'EUR', '20 euros', 20_000],
  ['en-IE', 'EUR', '.5', 500],
  ['en-IE', 'EUR', '19.99', 19_990],
  ['en-IE', 'EUR', '4.35', 4350],
  ['en-IE', 'EUR', '1.15', 1150],
  ['en-IE', 'EUR', '1,000,000.00', 1_000_000_000],
  ['en-US', 'USD', '1,23', 1230],
  ['en-US', 'USD', '$1,659.84', 1_659_840],
  ['en-US', 'USD', '1,234', 1_234_000],
  ['de-DE', 'EUR', '1.659,84 €', 1_659_840],
  ['de-DE', 'EUR', '1.234', 1_234_000],
  ['de-DE', 'EUR', '20,-', 20_000],
  ['de-CH', 'CHF', "Fr. 1'250.50", 1_250_500],
  ['fr-FR', 'EUR', '1 250,50', 1_250_500],
  ['en-IN', 'INR', '₹1,00,000', 100_000_000],
  ['ar-EG', 'EGP', '١٢٫٥٠', 12_500],
  ['ko-KR', 'KRW', '500000', 500_000_000],
  ['ja-JP', 'JPY', '５００円', 500_000],
  ['ja-JP', 'JPY', '20.00', 20_000],
  ['en-GB', 'LYD', '463.872', 463_872],
])('in %s with %s, "%s" is %d mills', (locale, currency, text, mills) => {
  expect(parseAmount(text, getSyntax(locale, currency))).toEqual({ ok: true, mills });
});

test.each([
  ['', 'EMPTY'],
  ['1.234', 'TOO_MANY_DECIMALS'],
  ['1.000', 'TOO_MANY_DECIMALS'],
  ['0', 'NOT_POSITIVE'],
  ['-5', 'NOT_POSITIVE'],
  ['1e3', 'NOT_A_NUMBER'],
  ['1.2.3', 'NOT_A_NUMBER'],
  ['five', 'NOT_A_NUMBER'],
  ['.', 'NOT_A_NUMBER'],
  ['2 50', 'NOT_A_NUMBER'],
  ['50c', 'NOT_A_NUMBER'],
  ['€5k', 'NOT_A_NUMBER'],
  ['1000000.01', 'TOO_LARGE'],
  ['9'.repeat(40), 'TOO_LARGE'],
])('in en-IE with EUR, "%s" is refused as %s', (text, cause) => {
  expect(parseAmount(text, getSyntax('en-IE', 'EUR'))).toMatchObject({ ok: false, cause });
});

test('"1,234" in a three-decimal currency is refused with both readings', () => {
  expect(parseAmount('1,234', getSyntax('en-GB', 'KWD'))).toEqual({
    ok: false,
    cause: 'AMBIGUOUS',
    message: 'This could be 1234 or 1.234. Type one of those',
  });
});

test.each(['-4.99', '−4,99', '– 4.99', '(4.99)', '(€4.99)', '-€4.99', '€-4.99', '4.99-'])(
  '"%s" is minus 4.99',
  (text) => {
    expect(parseSignedAmount(text, getSyntax('en-IE', 'EUR'))).toEqual({ ok: true, mills: -4990 });
  },
);

test('an amount formatted for display or for an input field parses back unchanged', () => {
  const locales = fc.constantFrom(
    'en-IE',
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'pt-BR',
    'pl-PL',
    'ja-JP',
  );
  const currencies = fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'PLN', 'HUF');
  const roundTrip = fc.property(
    locales,
    currencies,
    fc.integer({ min: 1, max: 1_000_000 }),
    (locale, currency, minor) => {
      const syntax = getSyntax(locale, currency);
      const mills = toMills(minor, syntax.scale);
      expect(parseAmount(formatMoney(mills, { locale, currency }), syntax)).toEqual({
        ok: true,
        mills,
      });
      expect(parseAmount(formatDecimal(mills, syntax.scale, syntax.decimalMark), syntax)).toEqual({
        ok: true,
        mills,
      });
    },
  );
  fc.assert(roundTrip, { seed: 1, numRuns: 1000 });
});
