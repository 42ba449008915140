import '@/i18n';

import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { monitorConnectivity } from '@/api/connectivity';
import { AuthProvider } from '@/auth/auth-context';
import { AlertOpenListener } from '@/features/alerts/alert-open-listener';
import { type Services, ServicesContext } from '@/services/services';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  useEffect(() => monitorConnectivity(services), [services]);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AuthProvider>
            <AlertOpenListener />
            {children}
          </AuthProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
