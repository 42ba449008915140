import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { Field } from './field';
import { TextBox, type TextBoxProps } from './text-box';

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = Omit<
  TextBoxProps,
  'defaultValue'
> &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> & { isOptional?: boolean };

/** A labelled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  isOptional,
  ...props
}: Props<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <Field label={props.label} isOptional={isOptional} error={error?.message}>
      <TextBox
        {...props}
        ref={ref}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}
