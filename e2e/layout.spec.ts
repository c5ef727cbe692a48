import type { Locator } from '@playwright/test';

import { createGym } from '../dev/testing/api/gyms';
import { createSession } from '../dev/testing/api/sessions';
import { pressButton } from '../dev/testing/browser/interactions';
import { expect, test } from './fixtures';

const SMALL_SCREEN = { width: 320, height: 568 };
const SEVEN_TOUCH_TARGETS = Array<number>(7).fill(44);

function listWidths(locator: Locator): Promise<number[]> {
  return locator.evaluateAll((elements) => elements.map(({ clientWidth }) => clientWidth));
}

test('the days of the week strip are 44 wide on a small screen', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const page = await openApp(gym.admin, { link: 'matspot://schedule' });

  await page.setViewportSize(SMALL_SCREEN);

  const days = page.getByRole('tab', { name: /January/ });
  await expect.poll(() => listWidths(days)).toEqual(SEVEN_TOUCH_TARGETS);
});

test('the weekday chips are 44 wide on a small screen', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const page = await openApp(gym.admin, { link: `matspot://gyms/${gym.id}/class-templates` });
  await page.getByRole('button', { name: 'Add a weekly class' }).click();

  await page.setViewportSize(SMALL_SCREEN);

  await expect.poll(() => listWidths(page.getByRole('checkbox'))).toEqual(SEVEN_TOUCH_TARGETS);
});

test('a toast appears below the back button', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  const page = await openApp(gym.admin, { link: `matspot://sessions/${session.id}` });
  await pressButton(page, /Cancel class/);
  const backButtonBottom = await page
    .getByRole('button', { name: 'Back', includeHidden: true })
    .evaluate((button) => button.getBoundingClientRect().bottom);

  await pressButton(page, 'Cancel the class');

  const toast = page.getByRole('status').filter({ hasText: 'Class cancelled' });
  await expect.poll(async () => (await toast.boundingBox())?.y).toBeGreaterThan(backButtonBottom);
});
