import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Document } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon, IconCircle } from '@/components/icon';
import { Column } from '@/components/layout';
import { describeFile, getFileType } from '@/features/attachments/file-types';
import { openRecord } from '@/features/navigation/open-record';
import { spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/dates';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

type Props = { document: Document; showsProject?: boolean };

export function DocumentRow({ document, showsProject }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { icon, tone } = getFileType(document.fileName);
  return (
    <TouchableCard
      style={styles.row}
      onPress={() => openRecord({ type: 'document', id: document.id })}
    >
      <IconCircle name={icon} tone={tone} />
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={2}>
          {document.title}
        </AppText>
        {showsProject && (
          <AppText variant="label" tone="neutral" numberOfLines={1}>
            {document.projectName ?? t('documents.wholeWorkspace')}
          </AppText>
        )}
        <AppText variant="secondary" tone="neutral">
          {joinParts(describeFile(document), formatDay(document.updatedAt, now))}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
