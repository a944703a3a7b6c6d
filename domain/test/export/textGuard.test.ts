import fc from 'fast-check';
import { guardText, unguardText } from '../../src/export/textGuard';

test.each(['=1+1', '+1', '-2', '@SUM(A1)', ' =1', '=1\n+1', '007', '1/2', 'TRUE'])(
  '%j is guarded',
  (text) => expect(guardText(text)).toBe(`'${text}`),
);

test.each(['Comic', '2 comics', "'Tis the season", ''])('%j is left as it is', (text) => {
  expect(guardText(text)).toBe(text);
});

test('unguardText reverses guardText', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+- 1a\t\n") });
  fc.assert(
    fc.property(textArbitrary, (text) => unguardText(guardText(text)) === text),
    { seed: 7, numRuns: 1000 },
  );
});
