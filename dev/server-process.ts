import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import waitOn from 'wait-on';

const START_TIMEOUT_MS = 60_000;

export type ServerProcess = {
  url: string;
  processId: number;
  /** Resolves once the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
};

type Options = {
  port: number;
  dataDirectory: string;
  /** Defaults to loopback. */
  host?: string;
  /** The binary under server/target and its arguments. Defaults to the development server. */
  command?: [string, ...string[]];
  environment?: Record<string, string>;
};

export function getBinaryPath(relativePath: string): string {
  return path.join(__dirname, '../server/target', relativePath);
}

/** Starts a server that is already built, and waits until it answers. */
export async function startServer({
  port,
  dataDirectory,
  host = '127.0.0.1',
  command = ['debug/countersign-dev'],
  environment,
}: Options): Promise<ServerProcess> {
  const [binary, ...parameters] = command;
  const child = spawn(getBinaryPath(binary), parameters, {
    stdio: 'inherit',
    env: {
      COUNTERSIGN_LOG: 'warn',
      ...process.env,
      COUNTERSIGN_DATA_DIRECTORY: dataDirectory,
      COUNTERSIGN_LISTEN_ADDRESS: `${host}:${port}`,
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  await Promise.race([
    waitOn({
      resources: [`${url}/health`],
      interval: 25,
      window: 0,
      proxy: false,
      timeout: START_TIMEOUT_MS,
    }),
    exit.then(([code]) =>
      Promise.reject(new Error(`${binary} exited with code ${code} during start-up`)),
    ),
  ]);
  return {
    url,
    processId: child.pid ?? 0,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exit;
    },
  };
}
