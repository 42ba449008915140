import type { FieldDefinition, FieldType } from '@/api/schema';

import { formatFieldValue, parseAnswer, validateAnswer } from './field-values';

jest.mock('@/utils/locale', () => ({ languageTag: 'de-DE', decimalSeparator: ',' }));

function buildField(type: FieldType, required = true): FieldDefinition {
  return { key: 'answer', label: 'Answer', type, required };
}

test('1,5 typed on a German keyboard is 1.5', () => {
  expect(parseAnswer(buildField('number'), '1,5')).toBe(1.5);
});

test('a number is shown in the device’s locale', () => {
  expect(formatFieldValue(buildField('number'), 1250.0625)).toBe('1.250,0625');
});

test.each(['1,5,0', 'ten', '1234567890123456789'])('%s is refused as a number', (answer) => {
  expect(validateAnswer(buildField('number'), answer)).toBe('Enter a number, such as 1,5.');
});

test('no is an answer to a required yes/no field', () => {
  expect(validateAnswer(buildField('yes_no'), 'false')).toBe(true);
  expect(parseAnswer(buildField('yes_no'), 'false')).toBe(false);
});

test('a blank answer is valid only in an optional field', () => {
  expect(validateAnswer(buildField('text'), ' ')).toBe('This can’t be empty.');
  expect(validateAnswer(buildField('text', false), ' ')).toBe(true);
});

test('a date is shown as the same calendar day', () => {
  expect(formatFieldValue(buildField('date'), '2027-03-01')).toBe('01.03.2027');
});
