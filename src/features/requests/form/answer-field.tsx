import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { FieldDefinition } from '@/api/schema';
import { Field } from '@/components/form/field';
import { TextBox } from '@/components/form/text-box';

import { formatFieldValue, validateAnswer } from '../field-values';
import { ChoiceField } from './choice-field';
import { DateField } from './date-field';
import type { RequestFormValues } from './request-form-values';
import { YesNoField } from './yes-no-field';

type Props = {
  control: Control<RequestFormValues>;
  answerKey: string;
  definition: FieldDefinition;
};

/** The control for one field of a request type's schema. */
export function AnswerField({ control, answerKey, definition }: Props): ReactElement {
  const { type, label, required, options = [] } = definition;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: `answers.${answerKey}`,
    defaultValue: '',
    rules: { validate: (answer) => validateAnswer(definition, answer) },
  });
  const fieldProps = { label, isOptional: !required, error: error?.message };
  const valueLabel = value ? formatFieldValue(definition, value) : undefined;
  const onClear = value && !required ? () => onChange('') : undefined;

  if (type === 'yes_no') return <YesNoField {...fieldProps} value={value} onChange={onChange} />;
  if (type === 'date') {
    return (
      <DateField
        {...fieldProps}
        value={value}
        valueLabel={valueLabel}
        onSelect={onChange}
        onClear={onClear}
      />
    );
  }
  if (type === 'choice') {
    return (
      <ChoiceField
        {...fieldProps}
        valueLabel={valueLabel}
        options={options.map((option) => ({ label: option, value: option }))}
        onSelect={onChange}
        onClear={onClear}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <TextBox
        ref={ref}
        label={label}
        value={value}
        multiline={type === 'long_text'}
        inputMode={type === 'number' ? 'decimal' : 'text'}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}
