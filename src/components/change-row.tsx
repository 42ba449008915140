import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './app-text';
import { Column } from './layout';

export type Change = { label: string; before?: string; after: string };

/** A field's new value beneath its struck-out old one, for a `RowGroup`. */
export function ChangeRow({ label, before, after }: Change): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.row}>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      {before !== undefined && (
        <AppText tone="neutral" accessibilityHint={t('common.previousValue')} style={styles.before}>
          {before}
        </AppText>
      )}
      <AppText variant="rowTitle" tone={before === undefined ? undefined : 'primary'} selectable>
        {after}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: 2 },
  before: { textDecorationLine: 'line-through' },
});
