import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { FileSummary } from '@/features/attachments/file-summary';
import type { LocalFile } from '@/features/attachments/local-file';
import { spacing } from '@/theme/tokens';

type Props = { file: LocalFile; onRemove: () => void };

/** The file that the next message will carry. */
export function DraftAttachment({ file, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <FileSummary file={file} />
      <IconButton
        variant="plain"
        icon="close"
        label={t('common.remove', { name: file.fileName })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
