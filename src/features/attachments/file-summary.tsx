import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Attachment } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { IconCircle } from '@/components/icon';
import { Column } from '@/components/layout';
import { spacing } from '@/theme/tokens';

import { describeFile, getFileType } from './file-types';
import type { LocalFile } from './local-file';
import { useAttachmentUri } from './queries';

const ICON_SIZE = 40;

type Props = {
  file: Attachment | LocalFile;
  /** Replaces the type and size. */
  status?: ReactNode;
};

/** A file's icon or thumbnail, name, type and size, as the children of a row. */
export function FileSummary({ file, status }: Props): ReactElement {
  const { icon, tone } = getFileType(file.fileName);
  const { data: uri } = useAttachmentUri(file.kind === 'image' ? file : null);
  return (
    <>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={styles.thumbnail} />
      ) : (
        <IconCircle name={icon} tone={tone} size={ICON_SIZE} />
      )}
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={2}>
          {file.fileName}
        </AppText>
        {status ?? (
          <AppText variant="secondary" tone="neutral">
            {describeFile(file)}
          </AppText>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: spacing.sm },
});
