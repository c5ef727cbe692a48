import { expect, type Fixtures, type Page, type PlaywrightWorkerArgs } from '@playwright/test';

import type { TestUser } from '../api/users';
import type { TestServer } from '../devServer';
import { type AppOptions, launchApp } from './app';

export interface AppFixtures {
  appearance: AppOptions['appearance'];
  safeAreaInsets: AppOptions['safeAreaInsets'];
  /** Opens the app on a new phone, signed in as `user` or else signed out. */
  openApp: (user?: TestUser, options?: AppOptions) => Promise<Page>;
}

export const appFixtures: Fixtures<
  AppFixtures,
  object,
  { server: TestServer },
  PlaywrightWorkerArgs
> = {
  appearance: ['dark', { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  openApp: async ({ browser, server, appearance, safeAreaInsets }, use) => {
    const uncaughtErrors: string[] = [];

    await use((user, options) =>
      launchApp(browser, server, user, {
        appearance,
        safeAreaInsets,
        ...options,
        beforeLaunch: (page) => {
          page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
          return options?.beforeLaunch?.(page);
        },
      }),
    );

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
};
