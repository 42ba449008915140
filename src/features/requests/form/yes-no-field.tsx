import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Field, type FieldProps } from '@/components/form/field';
import { Row } from '@/components/layout';

type Props = FieldProps & {
  /** "true", "false", or empty while unanswered, which a switch could not show. */
  value: string;
  onChange: (value: string) => void;
};

export function YesNoField({ value, onChange, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [
    { answer: 'true', label: t('requests.yes') },
    { answer: 'false', label: t('requests.no') },
  ];
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label}>
        {options.map(({ answer, label }) => {
          const isSelected = answer === value;
          return (
            <Button
              key={answer}
              fill
              isCompact
              role="radio"
              aria-checked={isSelected}
              variant={isSelected ? 'primary' : 'secondary'}
              icon={isSelected ? 'checkmark' : undefined}
              label={label}
              onPress={() => onChange(isSelected && fieldProps.isOptional ? '' : answer)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
