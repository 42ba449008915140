import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { showErrorToast } from '@/components/toast';
import type { DevicePermission } from '@/services/media-services';
import { useServices } from '@/services/services';

type Props = { permission: DevicePermission; onClose: () => void };

/** Explains a refused permission, and links to the system settings. */
export function PermissionSheet({ permission, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { openPermissionSettings } = useServices();
  return (
    <ConfirmSheet
      variant="primary"
      title={t(`attachments.permissions.${permission}.title`)}
      message={t(`attachments.permissions.${permission}.message`)}
      confirmLabel={t('attachments.permissions.openSettings')}
      cancelLabel={t('attachments.permissions.notNow')}
      onConfirm={() => {
        onClose();
        openPermissionSettings().catch(showErrorToast);
      }}
      onClose={onClose}
    />
  );
}
