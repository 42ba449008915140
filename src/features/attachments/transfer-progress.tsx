import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';

type Props = { direction: 'uploading' | 'downloading'; fraction: number };

export function TransferProgress({ direction, fraction }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="secondary" tone="neutral">
        {t(`attachments.${direction}`, { percent: Math.round(fraction * 100) })}
      </AppText>
      <ProgressBar fraction={fraction} tone="primary" />
    </Column>
  );
}
