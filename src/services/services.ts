import { type ComponentType, createContext, use } from 'react';

import type { AccountServices } from './account-services';
import type { MediaServices } from './media-services';
import type { PushServices } from './push-services';

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type NetworkMonitor = {
  /** Reports whether the device has a network; the server may still be unreachable. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
};

/** What the app needs from the device, and a browser or a test cannot supply by itself. */
export type Services = AccountServices &
  MediaServices &
  PushServices & {
    serverUrl: string;
    secureStorage: SecureStorage;
    network: NetworkMonitor;
    DateTimeInput: ComponentType<DateTimeInputProps>;
  };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
