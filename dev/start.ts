/** `npm run dev` and `npm run dev:phone`: the development server, its sample data, and Expo. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { TEST_MFA_SECRET, TEST_PASSWORD } from './development-api';
import { startIdentityProvider } from './identity-provider';
import { seedServer } from './seed';
import { emptyWorkspace, mobileDisabledWorkspace, sampleWorkspace } from './seed/workspaces';
import { getBinaryPath, startServer } from './server-process';

const DATA_DIRECTORY = path.resolve('data/development');
/** Holds the identity provider's port, which the seeded workspace has as its issuer. */
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');
const NON_MEMBER_EMAIL = 'visitor@elsewhere.example';

function getLocalNetworkAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address = interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('dev:phone requires a network interface with an IPv4 address');
  return address;
}

function buildServer(): void {
  if (!existsSync(getBinaryPath('debug/countersign-dev'))) {
    console.log('Building the server. The first build takes a few minutes.');
  }
  execFileSync(
    'cargo',
    ['build', '--manifest-path', 'server/Cargo.toml', '--bin', 'countersign-dev'],
    { stdio: 'inherit' },
  );
}

function printLogins(): void {
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
  const { maya, tomas, priya, omar, ruth, nadia } = sampleWorkspace.members;
  const logins = [
    ...[maya, tomas, priya, omar, ruth].map(({ email, role }) => [
      sampleWorkspace.domain,
      email,
      role,
    ]),
    [sampleWorkspace.domain, nadia.email, `MFA, authenticator key ${TEST_MFA_SECRET}`],
    [emptyWorkspace.domain, emptyWorkspace.members.noor.email, 'empty workspace'],
    [
      mobileDisabledWorkspace.domain,
      mobileDisabledWorkspace.members.felix.email,
      'mobile access off',
    ],
  ];
  for (const columns of logins)
    console.log(`  ${columns.map((column) => column.padEnd(28)).join('')}`);
  console.log(`\nIn the preview, "Continue with SSO" works for ${sampleWorkspace.domain}.`);
  console.log('Delete data/development to start over. Ctrl-C stops everything.\n');
}

async function startDevelopment(isPhone: boolean): Promise<void> {
  buildServer();
  const isSeeded = existsSync(SEED_MARKER_PATH);
  // Without the marker, the directory holds at most an interrupted seed.
  if (!isSeeded) rmSync(DATA_DIRECTORY, { recursive: true, force: true });

  const port = await getPort({ port: 8080 });
  const expoPort = await getPort({ port: 8081 });
  const serverUrl = `http://${isPhone ? getLocalNetworkAddress() : '127.0.0.1'}:${port}`;
  const appUrl = isPhone
    ? `exp://${getLocalNetworkAddress()}:${expoPort}`
    : `http://localhost:${expoPort}`;
  const seededProviderPort = isSeeded ? Number(readFileSync(SEED_MARKER_PATH, 'utf8')) : undefined;
  const providerPort = await getPort({ port: seededProviderPort ?? 8089 });
  if (isSeeded && providerPort !== seededProviderPort) {
    console.warn(`Port ${seededProviderPort} is in use, so SSO is unavailable in this run.`);
  }
  const provider = await startIdentityProvider({
    port: providerPort,
    serverUrl,
    emails: [...Object.values(sampleWorkspace.members).map(({ email }) => email), NON_MEMBER_EMAIL],
  });
  const server = await startServer({
    port,
    host: isPhone ? '0.0.0.0' : undefined,
    dataDirectory: DATA_DIRECTORY,
    environment: {
      COUNTERSIGN_PUBLIC_URL: serverUrl,
      COUNTERSIGN_SSO_RETURN_URL: isPhone ? `${appUrl}/--/sso` : `${appUrl}/sso-return`,
    },
  });
  try {
    if (!isSeeded) {
      console.log('Creating the sample workspaces.');
      await seedServer(server.url, provider.settings);
      writeFileSync(SEED_MARKER_PATH, String(providerPort));
    }
    console.log(`\nServer: ${serverUrl}`);
    console.log(`${isPhone ? 'Expo Go:' : 'App:   '} ${appUrl}`);
    printLogins();
    await runExpo(isPhone, expoPort, serverUrl);
  } finally {
    await Promise.all([server.stop(), provider.stop()]);
  }
}

async function runExpo(isPhone: boolean, port: number, serverUrl: string): Promise<void> {
  const projectArguments = isPhone ? ['dev/phone', '--go'] : ['dev/preview'];
  const expo = spawn(
    'node_modules/.bin/expo',
    ['start', ...projectArguments, '--port', String(port)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        COUNTERSIGN_SERVER_URL: serverUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_METRO_LAZY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
}

void startDevelopment(process.argv[2] === 'phone');
