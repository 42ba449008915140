import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountSecurity, MfaEnrollment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FeaturedCard, RowGroup } from '@/components/card';
import { IconCircle } from '@/components/icon';
import { MenuRow } from '@/components/rows';
import { EmptyState } from '@/components/screen/empty-state';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { showToast } from '@/components/toast';

import { SECURITY_QUERY_KEY } from '../queries';
import { type ConfirmedAction, PasswordConfirmationSheet } from './password-confirmation-sheet';

type Props = {
  security: AccountSecurity;
  onEnrollment: (enrollment: MfaEnrollment) => void;
  onRecoveryCodes: (codes: string[]) => void;
};

export function MfaStatus({ security, onEnrollment, onRecoveryCodes }: Props): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const [action, setAction] = useState<ConfirmedAction | null>(null);

  const enableAction: ConfirmedAction = {
    title: t('account.mfa.title'),
    message: t('account.mfa.enableHint'),
    confirmLabel: t('account.mfa.continue'),
    run: async (body) => onEnrollment(await api.post('/account/mfa/enrollment', { body })),
  };
  const replaceCodesAction: ConfirmedAction = {
    title: t('account.mfa.replaceCodes'),
    message: t('account.mfa.replaceHint'),
    confirmLabel: t('account.mfa.continue'),
    run: async (body) =>
      onRecoveryCodes((await api.post('/account/mfa/recovery-codes', { body })).recoveryCodes),
  };
  const disableAction: ConfirmedAction = {
    title: t('account.mfa.disableTitle'),
    message: t('account.mfa.disableHint'),
    confirmLabel: t('account.mfa.disable'),
    variant: 'destructive',
    run: async (body) => {
      await api.post('/account/mfa/removal', { body });
      queryClient.setQueryData(SECURITY_QUERY_KEY, { ...security, isMfaEnabled: false });
      showToast({ message: t('account.mfa.disabled') });
    },
  };

  return (
    <>
      {security.isMfaEnabled ? (
        <ScrollContent>
          <FeaturedCard>
            <IconCircle name="shield-checkmark" size={48} />
            <AppText variant="headline">{t('account.mfa.onTitle')}</AppText>
            <AppText tone="neutral">{t('account.mfa.onHint')}</AppText>
          </FeaturedCard>
          <RowGroup>
            <MenuRow
              icon="refresh"
              label={t('account.mfa.replaceCodes')}
              value={t('account.mfa.remainingCodes', { count: security.recoveryCodeCount })}
              onPress={() => setAction(replaceCodesAction)}
            />
            <MenuRow
              icon="close"
              tone="error"
              label={t('account.mfa.disable')}
              onPress={() => setAction(disableAction)}
            />
          </RowGroup>
        </ScrollContent>
      ) : (
        <>
          <ScrollContent>
            <EmptyState
              icon="keypad-outline"
              title={t('account.mfa.offTitle')}
              hint={t('account.mfa.offHint')}
            />
          </ScrollContent>
          <ScreenFooter>
            <Button label={t('account.mfa.enable')} onPress={() => setAction(enableAction)} />
          </ScreenFooter>
        </>
      )}
      {action && (
        <PasswordConfirmationSheet
          action={action}
          hasPassword={security.hasPassword}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
