import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useAuth } from '@/auth/auth-context';
import type { SsoResponse } from '@/auth/auth-state';
import { Screen } from '@/components/screen/screen';

/** Android delivers the browser's return as a link, also when it has ended the app meanwhile. */
export function SsoReturnScreen(): ReactElement {
  const { code, error } = useLocalSearchParams<SsoResponse>();
  const finishSsoSignIn = useAuth((state) => state.finishSsoSignIn);
  useEffect(() => {
    void finishSsoSignIn({ code, error });
    router.dismissTo('/sign-in');
  }, [code, error, finishSsoSignIn]);
  return <Screen />;
}
