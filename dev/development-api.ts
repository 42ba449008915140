/** Clients for the development server, shared by the seed and the end-to-end tests. */
import axios from 'axios';

import { type ApiClient, createApiClient, type RequestRunner } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import type { Role, TokenPair } from '@/api/schema';

export const TEST_PASSWORD = 'countersign-demo';
export const TEST_MFA_SECRET = 'COUNTERSIGNDEMOKEY234567ABCDEFGH';

export type MemberFixture = {
  email: string;
  name: string;
  role: Role;
  title?: string;
  team?: string;
  managerEmail?: string;
};

export type WorkspaceFixture<Key extends string> = {
  domain: string;
  name: string;
  members: Record<Key, MemberFixture>;
  /** Further fields of `POST /dev/workspaces`, such as `mobileEnabled`. */
  settings?: Record<string, unknown>;
};

export type Person = MemberFixture & {
  id: string;
  domain: string;
  api: ApiClient;
  runAuthorized: RequestRunner;
};

export type CreatedWorkspace<Key extends string> = {
  id: string;
  domain: string;
  people: Record<Key, Person>;
};

/** Signs in on first use, and renews the tokens whenever a move of the clock expires them. */
function createSignedInRunner(serverUrl: string, domain: string, email: string): RequestRunner {
  const api = createApiClient(serverUrl);
  let tokens: TokenPair | undefined;
  async function signIn(): Promise<TokenPair> {
    const body = { domain, email, password: TEST_PASSWORD, deviceName: 'Work phone' };
    const result = await api.post('/auth/login', { body });
    if ('mfaToken' in result) throw new Error(`${email} has MFA, so it has no API client`);
    return result;
  }
  return async (send) => {
    const { accessToken, refreshToken } = (tokens ??= await signIn());
    try {
      return await send(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      tokens = await api.post('/auth/refresh', { body: { refreshToken } }).catch(signIn);
      return send(tokens.accessToken);
    }
  };
}

export async function createWorkspace<Key extends string>(
  serverUrl: string,
  { domain, name, members, settings }: WorkspaceFixture<Key>,
): Promise<CreatedWorkspace<Key>> {
  const entries = Object.entries<MemberFixture>(members);
  const { data } = await axios.post<{ id: string; members: { id: string }[] }>(
    `${serverUrl}/dev/workspaces`,
    {
      domain,
      name,
      members: entries.map(([, member]) => ({ ...member, password: TEST_PASSWORD })),
      ...settings,
    },
  );
  const people = entries.map(([key, member], index) => {
    const runAuthorized = createSignedInRunner(serverUrl, domain, member.email);
    return [
      key,
      {
        ...member,
        id: data.members[index]?.id,
        domain,
        runAuthorized,
        api: createApiClient(serverUrl, runAuthorized),
      },
    ];
  });
  return { id: data.id, domain, people: Object.fromEntries(people) };
}

/** Sets the server's clock relative to real time, and runs the jobs that are then due. */
export async function setClockOffset(serverUrl: string, offsetSeconds: number): Promise<void> {
  await axios.post(`${serverUrl}/dev/clock`, { offsetSeconds: Math.round(offsetSeconds) });
}
