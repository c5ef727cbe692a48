import { captureScreen, test } from '../fixtures';

test('recurring booking', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student);
  const tapButton = (name: string) => page.getByRole('button', { name }).tap();
  await tapButton(t('home:nextClass.title'));
  await page.getByRole('switch').tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'recurring-result');

  await tapButton(t('recurring:result.done'));
  await tapButton(t('ui:back'));
  await tapButton(t('home:allBookings'));
  const listedSwitch = page.getByRole('switch', { name: 'Muay Thai' });
  await listedSwitch.waitFor();
  await captureScreen(page, 'recurring-list');

  await listedSwitch.tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'recurring-stop');

  // The next variant may reuse this server.
  await tapButton(t('recurring:stop.keep', { count: 4 }));
  await listedSwitch.waitFor({ state: 'hidden' });
});

test('recurring share', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await page.getByRole('tab', { name: t('common:tabs.Manage') }).tap();
  await page.getByRole('button', { name: t('recurring:share.title') }).tap();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'recurring-share');
});
