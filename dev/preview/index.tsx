/** The entry point of the browser preview. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';

import { PhoneFrame } from './phone-frame';
import { createPreviewServices } from './services';

const services = createPreviewServices();

registerRootComponent(() => (
  <PhoneFrame>
    <AppRoot services={services} />
  </PhoneFrame>
));
