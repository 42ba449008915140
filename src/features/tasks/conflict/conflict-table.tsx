import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/layout';
import { spacing } from '@/theme/tokens';
import { useNow } from '@/utils/use-now';

import { formatTaskField } from '../presentation';
import { TASK_FIELD_NAMES, type TaskEdits } from '../task-change';

type Props = { base: Task; newerCopy: Task; edits: TaskEdits };

/** Every field that the user or the newer copy changed since `base`, side by side. */
export function ConflictTable({ base, newerCopy, edits }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const names = TASK_FIELD_NAMES.filter((name) => name in edits || base[name] !== newerCopy[name]);
  return (
    <RowGroup>
      <Row aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText variant="caption" tone="neutral" style={styles.value}>
          {t('tasks.conflict.newerCopy')}
        </AppText>
        <AppText variant="caption" tone="neutral" style={styles.value}>
          {t('tasks.conflict.yourChange')}
        </AppText>
      </Row>
      {names.map((name) => {
        const isEdited = name in edits;
        const field = t(`tasks.fields.${name}`);
        const newer = formatTaskField(newerCopy, name, now);
        const yours = isEdited
          ? formatTaskField({ ...base, ...edits }, name, now)
          : t('tasks.conflict.unchanged');
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={t('tasks.conflict.rowLabel', { field, newer, yours })}
            style={styles.row}
          >
            <AppText variant="secondary" tone="neutral" style={styles.label}>
              {field}
            </AppText>
            <AppText style={styles.value}>{newer}</AppText>
            <AppText
              variant={isEdited ? 'rowTitle' : 'body'}
              tone={isEdited ? 'primary' : 'neutral'}
              style={styles.value}
            >
              {yours}
            </AppText>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, alignItems: 'baseline' },
  label: { width: 74 },
  value: { flex: 1 },
});
