import { createGym } from '../../testing/api/gyms';
import { createGymWithInactiveMembers } from '../../testing/api/insights';
import { openTabRow } from '../../testing/browser/interactions';
import { goOffline } from '../../testing/browser/network';
import { captureScreen, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

test('insights', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await openTabRow(page, t('tabs.Manage'), t('insights:title'));
  await captureScreen(page, 'twelve-weeks', { isFullHeight: true });

  await page.getByRole('tab', { name: t('insights:period.year') }).click();
  await captureScreen(page, 'year');

  await page.getByRole('tab', { name: t('insights:period.weeks', { weekCount: 4 }) }).click();
  await page.getByRole('button', { name: t('insights:definitions.title') }).click();
  await captureScreen(page, 'definitions');

  await page.getByRole('button', { name: t('ui:done') }).click();
  await goOffline(page);
  await captureScreen(page, 'offline');

  await page.getByRole('button', { name: t('insights:export.title') }).click();
  await captureScreen(page, 'export');
});

test('new gym', async ({ server, openApp, t }) => {
  const page = await openApp((await createGym(server)).admin);
  await openTabRow(page, t('tabs.Manage'), t('insights:title'));
  await captureScreen(page, 'empty');
});

for (const [name, interceptRequests] of REQUEST_STATES) {
  test(name, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.admin);
    await interceptRequests(page, /\/insights$/);
    await openTabRow(page, t('tabs.Manage'), t('insights:title'));
    await captureScreen(page, name);
  });
}

// This scenario is last, because it moves the clock past the demo data.
test('inactive members', async ({ server, openApp, t }) => {
  const names = ['Felix Braun', 'Jonas Weber', 'Lea Martin', 'Mia Rossi'];
  const page = await openApp((await createGymWithInactiveMembers(server, names)).admin);
  await openTabRow(page, t('tabs.Manage'), t('insights:title'));
  const name = t('insights:inactive.showAll', { totalCount: names.length });
  await page.getByRole('button', { name }).click();
  await captureScreen(page, 'inactive-members');
});
