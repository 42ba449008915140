import { t } from 'i18next';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/api-error';

type TextLimits = { minLength: number; maxLength: number };

/** The rules of a text field, from one of the server's `textLimits`. Counts characters as it does. */
export function buildTextRules({ minLength, maxLength }: TextLimits): {
  validate: (value: string) => string | true;
} {
  return {
    validate: (value) => {
      const length = Array.from(value.trim()).length;
      if (length > maxLength) return t('common.validation.tooLong', { count: maxLength });
      if (length >= minLength) return true;
      return length === 0
        ? t('common.validation.required')
        : t('common.validation.tooShort', { count: minLength });
    },
  };
}

/** Shows the server's field errors beside the form's fields of the same name. */
export function applyFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = (error instanceof ApiError && error.body?.fieldErrors) || {};
  for (const [path, message] of Object.entries(fieldErrors)) {
    const [name = path] = path.split('.');
    if (name in form.getValues()) form.setError(name as FieldPath<Values>, { message });
  }
}
