import { createGym } from '../../testing/api/gyms';
import { openTabRow } from '../../testing/browser/interactions';
import { failRequests, goOffline, goOnline, stallRequests } from '../../testing/browser/network';
import { captureScreen, expect, test } from '../fixtures';

const MESSAGE = 'The front door is being repaired today. Please use the entrance in the courtyard.';

test('sending an announcement', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await openTabRow(page, t('tabs.Manage'), t('announcements:title'));
  await captureScreen(page, 'list');

  await page.getByRole('button', { name: t('announcements:form.title') }).click();
  await page.getByLabel(t('announcements:form.text'), { exact: true }).fill(MESSAGE);
  await captureScreen(page, 'form');

  const sendButton = page.getByRole('button', { name: t('announcements:form.send'), exact: true });
  await goOffline(page);
  await sendButton.click();
  await captureScreen(page, 'form-offline');

  await goOnline(page);
  await sendButton.click();
  const studentPage = await openApp(demo.student);
  await expect(studentPage.getByText(MESSAGE)).toBeVisible();
  await captureScreen(studentPage, 'home-banner');
});

for (const [name, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
  ['empty', undefined],
] as const) {
  test(name, async ({ server, openApp, t }) => {
    const page = await openApp((await createGym(server)).admin);
    await interceptRequests?.(page, /^GET .*\/announcements$/);
    await openTabRow(page, t('tabs.Manage'), t('announcements:title'));
    await captureScreen(page, name);
  });
}
