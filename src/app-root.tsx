import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/app-providers';
import type { Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The whole app. Each entry point supplies the services of its platform. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
