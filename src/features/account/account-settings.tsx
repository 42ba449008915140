import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdentity } from '@/auth/session-context';
import { RowGroup } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { SectionHeader } from '@/components/section-header';
import { LockSettingRow } from '@/features/lock/lock-setting-row';
import { joinParts } from '@/utils/text';

import { useAccountSecurity } from './queries';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { user } = useIdentity();
  const { data: security } = useAccountSecurity();
  return (
    <>
      <SectionHeader title={t('account.title')} />
      <RowGroup>
        <MenuRow
          icon="person-outline"
          label={t('account.profile.title')}
          description={joinParts(user.name, user.title)}
          onPress={() => router.push('/account/profile')}
        />
        <LockSettingRow />
        <MenuRow
          icon="key-outline"
          label={t(
            security?.hasPassword === false ? 'account.password.set' : 'account.password.change',
          )}
          onPress={() => router.push('/account/password')}
        />
        <MenuRow
          icon="keypad-outline"
          label={t('account.mfa.title')}
          value={security && t(security.isMfaEnabled ? 'account.on' : 'account.off')}
          onPress={() => router.push('/account/two-step')}
        />
        <MenuRow
          icon="phone-portrait-outline"
          label={t('account.devices.title')}
          onPress={() => router.push('/account/devices')}
        />
      </RowGroup>
    </>
  );
}
