import { randomUUID } from 'expo-crypto';

import { showToast } from '@/components/toast';
import type { PushPayload, PushServices } from '@/services/push-services';

import {
  createFakePushGateway,
  type FakePushGateway,
  type FakePushState,
} from '../fakes/push-gateway';

declare global {
  interface Window {
    /** For tests and the browser console: `countersignPush.firePayload({ ... })`. */
    countersignPush: FakePushGateway;
    /** Set by a test before the app loads. */
    countersignPushSetup?: { state?: Partial<FakePushState>; launchPayload?: PushPayload };
  }
}

const TOKEN_KEY = 'push:token';
const PERMISSION_KEY = 'push:permission';

/** A toast stands in for the system's banner. The token and the permission survive a reload. */
export function createPreviewPushServices(): PushServices {
  const { state, launchPayload } = window.countersignPushSetup ?? {};
  const token = localStorage.getItem(TOKEN_KEY) ?? randomUUID();
  localStorage.setItem(TOKEN_KEY, token);
  const permission =
    localStorage.getItem(PERMISSION_KEY) === 'granted' ? 'granted' : 'undetermined';
  const fake = createFakePushGateway(token, { permission, ...state });
  window.countersignPush = fake;
  if (launchPayload) fake.firePayload(launchPayload);

  return {
    pushGateway: {
      ...fake,
      requestPermission: async () => {
        localStorage.setItem(PERMISSION_KEY, await fake.requestPermission());
        return fake.state.permission;
      },
      showAlert: async (payload, options) => {
        await fake.showAlert(payload, options);
        if (fake.state.permission !== 'granted') return;
        showToast({
          message: payload.title ?? payload.type,
          icon: 'notifications',
          tone: options.isUrgent ? 'warning' : 'info',
          action: { label: 'Open', onPress: () => fake.firePayload(payload) },
        });
      },
    },
  };
}
