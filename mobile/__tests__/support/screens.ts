import { screen } from '@testing-library/react-native';

import type { TestGym } from '../../../dev/testing/api/gyms';
import type { TestUser } from '../../../dev/testing/api/users';
import { openTab, pressButton } from './interactions';
import { renderApp, type RenderedApp } from './renderApp';

/** Opens Manage as the admin of gym, and then its row called rowName, if given. */
export async function renderManage(gym: TestGym, rowName?: RegExp): Promise<RenderedApp> {
  const app = await renderApp({ account: gym.admin });
  await openTab('Manage');
  if (rowName) await pressButton(rowName);
  return app;
}

/** Opens a session that has the default discipline, and waits until it has loaded. */
export async function renderSessionDetail(account: TestUser, sessionId: string): Promise<void> {
  await renderApp({ account, link: `matspot://sessions/${sessionId}` });
  await screen.findByRole('heading', { name: 'Muay Thai' });
}
