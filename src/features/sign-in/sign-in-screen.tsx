import type { ReactElement } from 'react';

import { useAuth } from '@/auth/auth-context';
import { SessionProvider } from '@/auth/session-context';
import { Screen } from '@/components/screen/screen';
import { WorkspaceChoiceStep } from '@/features/workspaces/workspace-choice-step';

import { CredentialsStep } from './credentials-step';
import { MfaStep } from './mfa-step';

/** One route for every step, so that a link which waits for sign-in outlives them all. */
export function SignInScreen(): ReactElement {
  const phase = useAuth((state) => state.phase);
  const session = useAuth((state) => state.session);
  const needsMfaCode = useAuth((state) => state.mfaToken !== null);
  if (phase === 'choosingWorkspace' && session) {
    return (
      <SessionProvider session={session}>
        <WorkspaceChoiceStep />
      </SessionProvider>
    );
  }
  if (phase !== 'signedOut') return <Screen />;
  return needsMfaCode ? <MfaStep /> : <CredentialsStep />;
}
