import path from 'node:path';

import type { Browser, BrowserContextOptions, Page, Route } from '@playwright/test';

import { TOKEN_STORAGE_KEY } from '../../preview/services/tokenStorage';
import { getServerTime } from '../api/clock';
import type { TestUser } from '../api/users';
import type { TestServer } from '../devServer';
import { PREVIEW_EXPORT_DIRECTORY } from './previewExport';

const PREVIEW_PATHNAME = /^\/($|_expo\/|assets\/|favicon\.ico$)/;

// A page that was not loaded over the network needs local-network-access for its WebSocket.
const DEFAULT_PERMISSIONS = ['local-network-access', 'clipboard-read', 'clipboard-write'];

export interface AppOptions extends BrowserContextOptions {
  /** A matspot:// URL to open at launch. */
  link?: string;
  appearance?: 'dark' | 'light';
  /** The heights of the status bar and the home bar. */
  safeAreaInsets?: { top: number; bottom: number };
  /** Runs before the app starts, to intercept or record its first requests. */
  beforeLaunch?: (page: Page) => Promise<unknown> | unknown;
}

/** Answers from disk, so that the app also starts offline, as an installed one does. */
function servePreviewFile(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(PREVIEW_EXPORT_DIRECTORY, fileName) });
}

function createStoreEntry(storeName: string, state: object) {
  return { name: `matspot.${storeName}`, value: JSON.stringify({ state, version: 0 }) };
}

/** Starts the app in a new browser context whose clock matches the server's. */
export async function launchApp(
  browser: Browser,
  server: TestServer,
  user: TestUser | undefined,
  options: AppOptions,
): Promise<Page> {
  const { link, appearance, safeAreaInsets, beforeLaunch, ...contextOptions } = options;
  const serverTime = await getServerTime(server);
  const localStorage = [createStoreEntry('deviceSettings', { appearance })];
  if (user) {
    localStorage.push(
      { name: TOKEN_STORAGE_KEY, value: user.token },
      createStoreEntry('account', { user: user.user, tokenIssuedAtMs: serverTime.getTime() }),
    );
  }

  const context = await browser.newContext({
    ...contextOptions,
    baseURL: server.baseUrl,
    permissions: [...DEFAULT_PERMISSIONS, ...(contextOptions.permissions ?? [])],
    storageState: { cookies: [], origins: [{ origin: server.baseUrl, localStorage }] },
  });
  await context.clock.setSystemTime(serverTime);
  await context.route(({ pathname }) => PREVIEW_PATHNAME.test(pathname), servePreviewFile);

  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: { ...safeAreaInsets } });
  await beforeLaunch?.(page);
  await page.goto(link ? `/#${link}` : '/');
  return page;
}

/** Opens a matspot:// URL in the running app. */
export async function openLink(page: Page, link: string): Promise<void> {
  await page.evaluate((hash) => (window.location.hash = hash), link);
}
