/** The entry point for Expo Go, which gets no push token: a fake supplies one, and alerts are local. */
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { AppRoot } from '@/app-root';
import { createNativeServices } from '@/services/native';

import { createFakePushGateway } from '../fakes/push-gateway';

const nativeServices = createNativeServices();
const { onToken, register } = createFakePushGateway(randomUUID());
const services = {
  ...nativeServices,
  pushGateway: { ...nativeServices.pushGateway, onToken, register },
};

registerRootComponent(() => <AppRoot services={services} />);
