import type { Credentials } from '@/api/schema';

import type { Session } from './session';

/** `locked` is a cold start with the lock on: there is no session until it releases the tokens. */
export type AuthPhase =
  'restoring' | 'signedOut' | 'choosingWorkspace' | 'locked' | 'mobileAccessDisabled' | 'signedIn';

/** Why the sign-in screen is showing, or why its last attempt ended. */
export type SignInNotice =
  | 'sessionEnded'
  | 'biometricsFailed'
  | 'biometricsChanged'
  | 'ssoCancelled'
  | 'ssoNotMember'
  | 'ssoUnavailable'
  | 'ssoFailed';

export type SsoResponse = { code?: string; error?: string };

export type SignInActions = {
  signIn: (credentials: Omit<Credentials, 'deviceName'>) => Promise<void>;
  signInWithSso: (domain: string) => Promise<void>;
  /** Takes the query of the SSO return URL. Repeating it changes nothing. */
  finishSsoSignIn: (response: SsoResponse) => Promise<void>;
  submitMfaCode: (code: string) => Promise<void>;
  cancelMfa: () => void;
};

export type LockActions = {
  /** Returns false when the biometric prompt did not succeed. */
  enableLock: () => Promise<boolean>;
  disableLock: () => Promise<void>;
  lockApp: () => void;
  /** Shows the biometric prompt. The third failure, or changed biometrics, signs the user out. */
  unlockApp: () => Promise<void>;
};

export type AuthStatus = {
  phase: AuthPhase;
  session: Session | null;
  /** The domain that the sign-in form starts with. */
  lastWorkspaceDomain: string;
  notice: SignInNotice | null;
  /** Set between a correct password or SSO sign-in and its MFA code. */
  mfaToken: string | null;
  isLockEnabled: boolean;
  /** The user had the lock on until their last sign-out. */
  shouldOfferLock: boolean;
  /** The lock screen covers the app. A session beneath it keeps its screens and typed text. */
  isLocked: boolean;
  remainingUnlockCount: number;
};

export type AuthState = AuthStatus &
  SignInActions &
  LockActions & {
    restoreSession: () => Promise<void>;
    sendPendingSignOuts: () => Promise<void>;
    /** Replaces the session, and with it the token, the socket and the cache. */
    switchWorkspace: (workspaceId: string) => Promise<void>;
    /** `nextDomain` is a workspace that the user is about to sign in to. */
    signOut: (nextDomain?: string) => Promise<void>;
  };

export const MAXIMUM_UNLOCK_FAILURE_COUNT = 3;
