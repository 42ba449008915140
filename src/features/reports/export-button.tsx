import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import { showErrorToast } from '@/components/toast';
import { downloadAndOpen } from '@/features/attachments/transfers';
import { useServices } from '@/services/services';

type Props = { path: string; query: object; fileName: string };

/** Downloads a CSV export, and offers it in the share sheet. */
export function ExportButton({ path, query, fileName }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      downloadAndOpen(session, services, {
        path: axios.getUri({ url: path, params: query }),
        fileName,
        mime: 'text/csv',
      }),
    onError: showErrorToast,
  });
  return (
    <IconButton
      icon={isPending ? 'hourglass-outline' : 'share-outline'}
      label={t('reports.export')}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
