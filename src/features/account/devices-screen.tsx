import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { type ReactElement, useState } from 'react';

import type { SignedInDevice } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PagedList } from '@/components/screen/paged-list';
import { StackScreen } from '@/components/screen/stack-screen';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { StatusChip } from '@/components/status-chip';
import { showToast } from '@/components/toast';
import { formatDayAndTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import { DEVICES_QUERY_KEY, useDevices } from './queries';

function getDeviceName({ name, device }: SignedInDevice): string {
  return name ?? t(`account.devices.unnamed.${device}`);
}

export function DevicesScreen(): ReactElement {
  const query = useDevices();
  const [selectedDevice, setSelectedDevice] = useState<SignedInDevice | null>(null);
  const currentFirst =
    query.data && [...query.data].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));
  return (
    <StackScreen title={t('account.devices.title')}>
      <PagedList
        query={query}
        entries={currentFirst}
        renderEntry={(device) => (
          <DeviceCard device={device} onSignOut={() => setSelectedDevice(device)} />
        )}
        empty={{
          icon: 'phone-portrait-outline',
          title: t('account.devices.emptyTitle'),
          hint: t('account.devices.emptyHint'),
        }}
      />
      {selectedDevice && (
        <RemoteSignOutSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </StackScreen>
  );
}

function DeviceCard({
  device,
  onSignOut,
}: {
  device: SignedInDevice;
  onSignOut: () => void;
}): ReactElement {
  const now = useNow();
  const name = getDeviceName(device);
  return (
    <Card>
      <Row gap="md">
        <IconCircle
          name={device.device === 'web' ? 'desktop-outline' : 'phone-portrait-outline'}
          tone={device.isCurrent ? 'primary' : 'neutral'}
        />
        <Column fill>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" tone="neutral">
            {t('account.devices.signedIn', { time: formatDayAndTime(device.signedInAt, now) })}
          </AppText>
          {!device.isCurrent && device.lastUsedAt !== device.signedInAt && (
            <AppText variant="secondary" tone="neutral">
              {t('account.devices.lastActive', { time: formatDayAndTime(device.lastUsedAt, now) })}
            </AppText>
          )}
        </Column>
        {device.isCurrent ? (
          <StatusChip tone="primary" label={t('account.devices.current')} />
        ) : (
          <IconButton
            icon="log-out-outline"
            label={t('account.devices.signOutLabel', { name })}
            onPress={onSignOut}
          />
        )}
      </Row>
    </Card>
  );
}

function RemoteSignOutSheet({
  device,
  onClose,
}: {
  device: SignedInDevice;
  onClose: () => void;
}): ReactElement {
  const { api, queryClient } = useSession();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => api.delete('/account/devices/{id}', { path: { id: device.id } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
    onSuccess: () => {
      showToast({ message: t('account.devices.signedOut') });
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('account.devices.confirmTitle')}
      subtitle={getDeviceName(device)}
      message={t('account.devices.confirmMessage')}
      confirmLabel={t('signIn.signOut')}
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate()}
      onClose={onClose}
    />
  );
}
