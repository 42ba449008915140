import { type ReactElement, useState } from 'react';
import type { Control, FieldPath, FieldValues, UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../button';
import type { TextBoxProps } from './text-box';
import { TextField } from './text-field';

type Props<Values extends FieldValues> = Pick<
  TextBoxProps,
  'label' | 'autoComplete' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>['rules'];
};

/** A required, masked text field with a button that reveals it. */
export function PasswordField<Values extends FieldValues>({
  rules,
  ...props
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      rules={{ required: t('common.validation.required'), ...rules }}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
