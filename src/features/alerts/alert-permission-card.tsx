import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { useInboxCounts } from '@/features/inbox/queries';
import { useServices } from '@/services/services';

import { usePushPermission } from './queries';

const useOffer = create<{ isDismissed: boolean }>()(
  persist((): { isDismissed: boolean } => ({ isDismissed: false }), {
    name: 'alert-offer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function PermissionCard({
  state,
  children,
}: PropsWithChildren<{ state: 'undetermined' | 'denied' }>): ReactElement {
  const { t } = useTranslation();
  const isDenied = state === 'denied';
  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <IconCircle
            name={isDenied ? 'notifications-off' : 'notifications'}
            tone={isDenied ? 'warning' : 'primary'}
          />
          <Column fill>
            <AppText variant="rowTitle">{t(`alerts.permission.${state}.title`)}</AppText>
            <AppText variant="secondary" tone="neutral">
              {t(`alerts.permission.${state}.hint`)}
            </AppText>
          </Column>
        </Row>
        <Row>{children}</Row>
      </Column>
    </Card>
  );
}

/** For the inbox: offers alerts once something urgent shows what they are for, until answered. */
export function AlertOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const isDismissed = useOffer((state) => state.isDismissed);
  const urgentCount = useInboxCounts()?.urgentCount;
  if (permission !== 'undetermined' || isDismissed || !urgentCount) return null;

  const dismissOffer = (): void => void useOffer.setState({ isDismissed: true });
  return (
    <PermissionCard state={permission}>
      <Button
        fill
        isCompact
        variant="secondary"
        label={t('alerts.permission.notNow')}
        onPress={dismissOffer}
      />
      <Button
        fill
        isCompact
        label={t('alerts.permission.turnOn')}
        onPress={() => {
          dismissOffer();
          requestPermission();
        }}
      />
    </PermissionCard>
  );
}

/** For Settings: says that the phone shows no alerts, and how to change that. */
export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  return (
    <PermissionCard state={permission}>
      {permission === 'denied' ? (
        <Button
          fill
          isCompact
          variant="secondary"
          label={t('alerts.permission.openSettings')}
          onPress={() => void pushGateway.openSystemSettings()}
        />
      ) : (
        <Button fill isCompact label={t('alerts.permission.turnOn')} onPress={requestPermission} />
      )}
    </PermissionCard>
  );
}
