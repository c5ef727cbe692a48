import type { TestGym } from '../../../dev/testing/api/gyms';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Opens Manage as the admin of gym, and then its row called rowName, if given. */
export async function renderManage(gym: TestGym, rowName?: RegExp) {
  const app = await renderApp({ account: gym.admin });
  await openTab('Manage');
  if (rowName) await pressButton(rowName);
  return app;
}
