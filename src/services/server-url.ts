import Constants from 'expo-constants';

export function readServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') {
    throw new Error('extra.serverUrl is missing: set COUNTERSIGN_SERVER_URL when building the app');
  }
  return serverUrl.replace(/\/+$/, '');
}
