import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { buildDevServer, DEV_SERVER_BINARY } from './testing/devServer';

const HTTP_ADDRESS = process.env.HTTP_ADDRESS ?? ':8080';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
// The project has no Expo account, so Expo CLI need not contact Expo's servers.
const EXPO_OFFLINE = process.env.EXPO_OFFLINE ?? '1';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.LAN_HOST ?? lanInterface?.address ?? 'localhost';
}

function startProcesses(): void {
  const lanHost = getLanHost();
  const apiPort = HTTP_ADDRESS.split(':').at(-1);
  const localApiUrl = `http://localhost:${apiPort}`;
  const lanApiUrl = `http://${lanHost}:${apiPort}`;

  console.log(`
Browser preview  http://localhost:${PREVIEW_PORT}
Phone (Expo)     exp://${lanHost}:${EXPO_PORT}
API              ${localApiUrl}, from a phone ${lanApiUrl}
Ctrl-C stops all three.
`);

  const { result } = concurrently(
    [
      { command: `"${DEV_SERVER_BINARY}"`, cwd: SERVER_DIRECTORY, env: { HTTP_ADDRESS } },
      {
        command: `expo start --port ${EXPO_PORT}`,
        cwd: MOBILE_DIRECTORY,
        env: { EXPO_OFFLINE, API_BASE_URL: lanApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
      },
      {
        command: `expo start --localhost --port ${PREVIEW_PORT}`,
        cwd: PREVIEW_DIRECTORY,
        env: { EXPO_OFFLINE, EXPO_PUBLIC_API_BASE_URL: localApiUrl },
        // The terminal's keyboard input belongs to the Expo process for phones.
        raw: false,
      },
    ],
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  // The process that failed has printed its own error.
  result.catch(() => (process.exitCode = 1));
}

try {
  buildDevServer();
  startProcesses();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
