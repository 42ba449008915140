import type { Identity, TokenPair } from '@/api/schema';

export function buildTokens(name = 'initial', expiresInSeconds = 900): TokenPair {
  const claims = btoa(JSON.stringify({ exp: Date.now() / 1000 + expiresInSeconds }));
  return {
    accessToken: `${name}.${claims}.signature`,
    refreshToken: `${name}-refresh`,
    signOutToken: `${name}-sign-out`,
  };
}

export function buildIdentity(overrides?: Partial<Identity>): Identity {
  return {
    user: {
      id: 'user-1',
      name: 'Tomas Berg',
      email: 'tomas@acme.example',
      title: null,
      photoId: null,
      team: 'Operations',
      role: 'approver',
      managerId: null,
      canDecideApprovals: true,
    },
    workspace: {
      id: 'workspace-1',
      domain: 'acme.example',
      name: 'Acme Freight',
      plan: 'Team',
      mobileEnabled: true,
      timeZone: 'UTC',
      currency: 'USD',
    },
    role: 'approver',
    permissions: ['decide_approvals'],
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[] = []) {
  return { items, nextCursor: null };
}
