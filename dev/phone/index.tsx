/** The entry point for Expo Go. */
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createNativeServices } from '@/services/native';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
