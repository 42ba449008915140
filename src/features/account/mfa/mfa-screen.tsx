import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MfaEnrollment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { QueryContent } from '@/components/screen/query-content';
import { StackScreen } from '@/components/screen/stack-screen';

import { SECURITY_QUERY_KEY, useAccountSecurity } from '../queries';
import { MfaEnrollmentStep } from './mfa-enrollment-step';
import { MfaStatus } from './mfa-status';
import { RecoveryCodesStep } from './recovery-codes-step';

/** The secret and the recovery codes are component state, so that no cache ever stores them. */
export function MfaScreen(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const query = useAccountSecurity();
  const [enrollment, setEnrollment] = useState<MfaEnrollment | null>(null);
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);

  function showRecoveryCodes(codes: string[]): void {
    setEnrollment(null);
    setRecoveryCodes(codes);
    void queryClient.invalidateQueries({ queryKey: SECURITY_QUERY_KEY });
  }

  return (
    <StackScreen title={t('account.mfa.title')}>
      {recoveryCodes ? (
        <RecoveryCodesStep codes={recoveryCodes} onDone={() => setRecoveryCodes(null)} />
      ) : enrollment ? (
        <MfaEnrollmentStep enrollment={enrollment} onConfirmed={showRecoveryCodes} />
      ) : (
        <QueryContent query={query}>
          {(security) => (
            <MfaStatus
              security={security}
              onEnrollment={setEnrollment}
              onRecoveryCodes={showRecoveryCodes}
            />
          )}
        </QueryContent>
      )}
    </StackScreen>
  );
}
