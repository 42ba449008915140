/** Converts between a form's answers, which are all text, and the typed values of the API. */
import dayjs from 'dayjs';
import { t } from 'i18next';

import type { FieldDefinition } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { buildTextRules } from '@/components/form/validation';
import { parseDecimal } from '@/utils/decimal';
import { decimalSeparator, languageTag } from '@/utils/locale';

/** A JSON number holds this many digits exactly. */
const MAXIMUM_DIGIT_COUNT = 15;

const numberFormat = new Intl.NumberFormat(languageTag, {
  maximumFractionDigits: MAXIMUM_DIGIT_COUNT,
});
const dateFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'medium' });

function parseNumber(text: string): number | null {
  const decimal = parseDecimal(text, decimalSeparator);
  if (decimal === null || decimal.replace(/\D/g, '').length > MAXIMUM_DIGIT_COUNT) return null;
  return Number(decimal);
}

/** Returns true, or the message for the user. */
export function validateAnswer({ type, required }: FieldDefinition, answer: string): string | true {
  if (answer.trim() === '') {
    if (!required) return true;
    const isTyped = type === 'text' || type === 'long_text' || type === 'number';
    return t(isTyped ? 'common.validation.required' : 'requests.form.choiceRequired');
  }
  if (type === 'text') return buildTextRules(textLimits.Title).validate(answer);
  if (type === 'long_text') return buildTextRules(textLimits.LongText).validate(answer);
  if (type === 'number' && parseNumber(answer) === null)
    return t('requests.form.numberInvalid', { example: numberFormat.format(1.5) });
  return true;
}

/** A yes/no answer is "true" or "false". An empty answer is null. */
export function parseAnswer({ type }: FieldDefinition, answer: string): unknown {
  if (answer.trim() === '') return null;
  if (type === 'number') return parseNumber(answer);
  return type === 'yes_no' ? answer === 'true' : answer;
}

export function formatFieldValue({ type }: FieldDefinition, value: unknown): string {
  if (typeof value === 'boolean') return t(value ? 'requests.yes' : 'requests.no');
  if (typeof value === 'number') return numberFormat.format(value);
  // dayjs reads YYYY-MM-DD as local midnight, where `Date` would read UTC and show another day.
  return type === 'date' ? dateFormat.format(dayjs(String(value)).toDate()) : String(value);
}
