import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { EXECUTABLE_SUFFIX, findExecutable } from '../executables';
import { CACHE_DIRECTORY, SERVER_DIRECTORY } from '../paths';

export const DEV_SERVER_BINARY = path.join(CACHE_DIRECTORY, `matspot-dev${EXECUTABLE_SUFFIX}`);

const LISTENING_LINE = /^Listening on (\S+)/;

/** The address of a running dev server, which is all that the API helpers need. */
export interface TestServer {
  baseUrl: string;
}

export interface DevServer extends TestServer {
  /** Stops the process, which drops its database. */
  stop(): Promise<void>;
}

interface DevServerOptions {
  hasDemoData?: boolean;
  /** The initial time of the server's clock. The default is this process's time. */
  startTime?: Date;
}

/** Compiles server/dev into DEV_SERVER_BINARY. Call it once, before startDevServer. */
export function buildDevServer(): void {
  if (!findExecutable('go')) {
    throw new Error('go is not on PATH. Install Go 1.26 or later: https://go.dev/dl/');
  }
  // Without VCS stamping, a new commit does not relink an otherwise unchanged binary.
  execFileSync('go', ['build', '-buildvcs=false', '-o', DEV_SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the dev entry point on a free loopback port, with a temporary database. */
export async function startDevServer({
  hasDemoData = false,
  startTime = new Date(),
}: DevServerOptions = {}): Promise<DevServer> {
  const flags = ['-temporary', `-seed=${hasDemoData}`, `-start-time=${startTime.toISOString()}`];

  const child = spawn(DEV_SERVER_BINARY, flags, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HTTP_ADDRESS: '127.0.0.1:0' },
  });
  const closed = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk: Buffer) => (log += chunk.toString()));

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await closed;
  }

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const baseUrl = LISTENING_LINE.exec(line)?.[1];
      if (baseUrl) resolve({ baseUrl, stop });
    });
    closed.then(() => reject(new Error(`The dev server exited before listening:\n${log}`)), reject);
  });
}
