import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';
import { spacing, textVariants } from '@/theme/tokens';

import { Button } from '../button';
import { Sheet } from '../sheet/sheet';
import { Field, type FieldProps, useInputBoxStyle } from './field';
import { SelectField } from './select-field';

type Props<Value> = FieldProps & {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few values, in the platform's picker: a dropdown, or on iOS a wheel in a sheet. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const boxStyle = useInputBoxStyle({ hasError: Boolean(fieldProps.error) });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    accessibilityLabel: fieldProps.label,
    selectedValue: value,
    onValueChange: (selected: Value) => onChange(selected),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS === 'ios') {
    const closeSheet = (): void => setIsSheetOpen(false);
    return (
      <>
        <SelectField
          {...fieldProps}
          value={options.find((option) => option.value === value)?.label}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <Sheet
            title={fieldProps.label}
            onClose={closeSheet}
            footer={
              <>
                <Picker {...pickerProps} itemStyle={{ color: colors.onSurface }} />
                <Button label={t('common.done')} onPress={closeSheet} />
              </>
            }
          />
        )}
      </>
    );
  }
  return (
    <Field {...fieldProps}>
      <View style={[boxStyle, styles.box]}>
        <Picker
          {...pickerProps}
          mode="dropdown"
          dropdownIconColor={colors.onSurfaceVariant}
          style={[styles.dropdown, { color: colors.onSurface, backgroundColor: colors.surface }]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.sm },
  dropdown: { ...textVariants.input, flex: 1, minWidth: 0, minHeight: 48, borderWidth: 0 },
});
