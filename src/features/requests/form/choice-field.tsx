import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { FieldProps } from '@/components/form/field';
import { SelectField } from '@/components/form/select-field';
import { Column } from '@/components/layout';
import { OptionRow } from '@/components/rows';
import { Sheet } from '@/components/sheet/sheet';

type Props<Value> = FieldProps & {
  /** The label of the selected option. */
  valueLabel?: string;
  options: { label: string; description?: string; value: Value }[];
  onSelect: (value: Value) => void;
  onClear?: () => void;
};

export function ChoiceField<Value>({
  valueLabel,
  options,
  onSelect,
  onClear,
  ...fieldProps
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clearButton = onClear && (
    <Button
      variant="secondary"
      label={t('requests.form.clear')}
      onPress={() => {
        setIsSheetOpen(false);
        onClear();
      }}
    />
  );
  return (
    <>
      <SelectField
        {...fieldProps}
        value={valueLabel}
        placeholder={t('requests.form.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={fieldProps.label} footer={clearButton} onClose={() => setIsSheetOpen(false)}>
          <Column gap="xs">
            {options.map(({ value, ...text }) => (
              <OptionRow
                key={text.label}
                {...text}
                isSelected={text.label === valueLabel}
                onPress={() => {
                  setIsSheetOpen(false);
                  onSelect(value);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
