import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { DateTimeInputProps } from '@/services/services';
import { cornerRadius, fontFamilies, spacing } from '@/theme/tokens';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, dark } = useTheme();
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };
  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={({ target }) => {
        const newParts = { ...parts, [mode]: target.value };
        if (target.value) onChange(new Date(`${newParts.date}T${newParts.time}`));
      }}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: cornerRadius.input,
        background: colors.surfaceVariant,
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fontFamilies.regular}`,
      }}
    />
  );
}
