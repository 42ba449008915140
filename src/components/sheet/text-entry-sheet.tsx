import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, type ButtonVariant } from '../button';
import { SubmitError } from '../form/submit-error';
import { TextField } from '../form/text-field';
import { buildTextRules } from '../form/validation';
import { Sheet } from './sheet';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  label: string;
  placeholder?: string;
  /** One of `textLimits`. The button is disabled until the text is within them. */
  limits: { minLength: number; maxLength: number };
  submitLabel: string;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  isSubmitting?: boolean;
  error?: unknown;
  onSubmit: (text: string) => void;
  onClose: () => void;
}>;

/** A sheet that ends in one comment or reason, and its button. */
export function TextEntrySheet({
  label,
  placeholder,
  limits,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  isSubmitting,
  error,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: '' },
    mode: 'onTouched',
  });
  const footer = (
    <>
      <TextField
        control={control}
        name="text"
        rules={buildTextRules(limits)}
        label={label}
        placeholder={placeholder}
        isOptional={limits.minLength === 0}
        multiline
      />
      <SubmitError error={error} />
      <Button
        variant={submitVariant}
        label={submitLabel}
        disabled={isSubmitDisabled || !formState.isValid}
        isLoading={isSubmitting}
        onPress={handleSubmit(({ text }) => onSubmit(text.trim()))}
      />
    </>
  );
  return <Sheet {...sheetProps} hasUnsavedInput={formState.isDirty} footer={footer} />;
}
