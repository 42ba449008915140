import type { AccountServices } from '@/services/account-services';

import { biometrics } from './biometrics';

const POLL_INTERVAL_MS = 50;

/** The URL of a window on another origin cannot be read. */
function findReturnUrl(popup: Window): string | null {
  try {
    return popup.location.origin === window.location.origin && popup.location.search
      ? popup.location.href
      : null;
  } catch {
    return null;
  }
}

/** A pop-up stands in for the browser sheet. The server's SSO return URL is on this origin. */
function openAuthSession(url: string): Promise<string | null> {
  const popup = window.open(url, 'sso', 'width=420,height=720');
  if (!popup) return Promise.resolve(null);
  return new Promise((resolve) => {
    const interval = setInterval(() => {
      const returnUrl = findReturnUrl(popup);
      if (!returnUrl && !popup.closed) return;
      clearInterval(interval);
      popup.close();
      resolve(returnUrl);
    }, POLL_INTERVAL_MS);
  });
}

export function createPreviewAccountServices(): AccountServices {
  return {
    deviceName: 'Browser preview',
    biometrics,
    protectScreenContent: () => () => undefined,
    openAuthSession,
  };
}
