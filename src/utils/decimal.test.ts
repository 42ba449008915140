import { parseDecimal } from './decimal';

test.each([
  ['1,5', ',', '1.5'],
  ['1,5', '.', '1.5'],
  ['1.5', ',', '1.5'],
  ['1.234,5', ',', '1234.5'],
  ['1,234.5', '.', '1234.5'],
  ['1 234,5', ',', '1234.5'],
  ['0,125', '.', '0.125'],
  ['-12.50', '.', '-12.50'],
])('%s with decimal separator "%s" is %s', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

test.each(['', 'ten', '1.2.3', '1e3', '1.234,5'])('"%s" is not a number', (text) => {
  expect(parseDecimal(text, '.')).toBeNull();
});
