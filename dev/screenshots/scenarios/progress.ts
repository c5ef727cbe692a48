import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import { captureScreen, expect, test } from '../fixtures';

const link = 'matspot://progress';

test('a year of training', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student);
  await page
    .getByText(t('progress:summary.recentWeeks', { weekCount: 12 }))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-summary');

  await page.getByRole('tab', { name: t('tabs.Progress') }).click();
  await captureScreen(page, 'figures');

  await page
    .getByRole('heading', { name: t('progress:history'), exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'history');

  await goOffline(page);
  await captureScreen(page, 'offline');
});

for (const [name, interceptRequests] of [
  ['empty', undefined],
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(name, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.visitor, {
      link,
      beforeLaunch: (newPage) => interceptRequests?.(newPage, /^GET \/me\/progress$/),
    });
    await expect(page.getByRole('heading', { name: t('progress:title') })).toBeVisible();
    await captureScreen(page, name);
  });
}
