import type { DevicePlatform, DeviceToken, InboxReason, RecordType } from '@/api/schema';

export type PushPayload = {
  type: InboxReason;
  /** Absent means the active workspace. */
  workspaceId?: string;
  targetType: RecordType;
  targetId: string;
  /** Generic: a push holds no text of its record. */
  title?: string;
};

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export type PushGateway = {
  /** Starts accepting the pushes addressed to `token`. A provider's SDK is bound here. */
  register: (token: string, platform: DevicePlatform) => Promise<void>;
  /** Stops accepting pushes, and clears the delivered ones and the badge. */
  unregister: () => Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpen: (handler: (payload: PushPayload) => void) => () => void;
  /** Reports this device's token, and each later one. A build without a provider has none. */
  onToken: (handler: (token: DeviceToken) => void) => () => void;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Shows a notification from the running app, if permitted. */
  showAlert: (payload: PushPayload, options: { isUrgent: boolean }) => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
};

export type PushServices = { pushGateway: PushGateway };
