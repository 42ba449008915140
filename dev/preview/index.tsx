/** The entry point of the browser preview. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';

import { PhoneFrame } from './phone-frame';
import { createPreviewServices } from './services';

// A multiline input grows with its text on a phone.
document.head.appendChild(document.createElement('style')).textContent =
  'textarea { field-sizing: content }';

const services = createPreviewServices();

registerRootComponent(() => (
  <PhoneFrame>
    <AppRoot services={services} />
  </PhoneFrame>
));
