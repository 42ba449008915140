import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateRightToLeftText } from '@/utils/text';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escape: isolateRightToLeftText },
});
