import type { DeviceToken } from '@/api/schema';
import type { PushGateway, PushPayload, PushPermission } from '@/services/push-services';

export type FakePushState = {
  permission: PushPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: PushPermission;
  registration: DeviceToken | null;
  shownAlerts: PushPayload[];
  badgeCount: number;
  isSystemSettingsOpen: boolean;
};

export type FakePushGateway = PushGateway & {
  state: FakePushState;
  /** Taps a notification. Before the app listens, it is the tap that launches the app. */
  firePayload: (payload: PushPayload) => void;
};

/** A gateway that keeps everything in memory. */
export function createFakePushGateway(
  token: string,
  initialState?: Partial<FakePushState>,
): FakePushGateway {
  const state: FakePushState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    registration: null,
    shownAlerts: [],
    badgeCount: 0,
    isSystemSettingsOpen: false,
    ...initialState,
  };
  const launchPayloads: PushPayload[] = [];
  let openHandler: ((payload: PushPayload) => void) | null = null;

  return {
    state,
    firePayload: (payload) => (openHandler ? openHandler(payload) : launchPayloads.push(payload)),
    register: async (registeredToken, platform) => {
      state.registration = { token: registeredToken, platform };
    },
    unregister: async () => {
      Object.assign(state, { registration: null, shownAlerts: [], badgeCount: 0 });
    },
    onOpen: (handler) => {
      openHandler = handler;
      launchPayloads.splice(0).forEach((payload) => handler(payload));
      return () => {
        openHandler = null;
      };
    },
    onToken: (handler) => {
      handler({ token, platform: 'ios' });
      return () => undefined;
    },
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    openSystemSettings: async () => {
      state.isSystemSettingsOpen = true;
    },
    showAlert: async (payload) => {
      if (state.permission === 'granted') state.shownAlerts.push(payload);
    },
    setBadgeCount: async (count) => {
      state.badgeCount = count;
    },
  };
}
