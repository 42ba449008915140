import { formatMoney, parseMoney } from './money';

test.each([
  ['19.99', 'USD', 1999],
  ['-0.5', 'USD', -50],
  ['1500', 'JPY', 1500],
  ['1.25', 'KWD', 1250],
  ['1500', 'IQD', 1_500_000],
])('%s %s is %d minor units', (text, currency, minorUnits) => {
  expect(parseMoney(text, currency)).toEqual({ minorUnits, currency });
});

test('an amount with more decimals than its currency is refused, not rounded', () => {
  expect(parseMoney('1.005', 'USD')).toBeNull();
});

test('a currency without minor units is not divided', () => {
  expect(formatMoney({ minorUnits: 1500, currency: 'JPY' })).toBe('¥1,500');
});
