import { sumAmounts } from './totals';

test('amounts in different currencies are never added together', () => {
  const amounts = [
    { currency: 'USD', minorUnits: 10 },
    { currency: 'JPY', minorUnits: 500 },
    null,
    { currency: 'USD', minorUnits: 20 },
  ];
  expect(sumAmounts(amounts.map((amount) => ({ amount })))).toEqual([
    { currency: 'USD', minorUnits: 30 },
    { currency: 'JPY', minorUnits: 500 },
  ]);
});
