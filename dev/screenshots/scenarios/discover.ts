import { goOffline } from '../../testing/browser/network';
import { captureScreen, expect, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

const IN_BERLIN = {
  geolocation: { latitude: 52.52, longitude: 13.405 },
  permissions: ['geolocation'],
};
const DIRECTORY_REQUEST = /^GET \/gyms$/;

test('nearby gyms', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, IN_BERLIN);
  await page.getByRole('tab', { name: t('tabs.Discover') }).click();
  await captureScreen(page, 'location-prompt');

  await page.getByRole('button', { name: t('discover:origin.useLocation') }).click();
  await expect(page.getByText(t('discover:origin.privacyNote'))).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('tab', { name: t('discover:views.map') }).click();
  await page.getByRole('button', { name: 'Harbour Grappling', exact: true }).click();
  await captureScreen(page, 'map');

  await page.getByRole('tab', { name: t('discover:views.list') }).click();
  await page.getByRole('searchbox').fill('Sumo');
  await captureScreen(page, 'no-match');

  await page.getByRole('searchbox').clear();
  await goOffline(page);
  await captureScreen(page, 'offline');
});

test('location denied', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.visitor);
  await page.getByRole('tab', { name: t('tabs.Discover') }).click();
  await page.getByRole('button', { name: t('discover:origin.useLocation') }).click();
  await expect(page.getByText(t('discover:locationPrompt.denied.title'))).toBeVisible();
  await captureScreen(page, 'location-denied');

  await page.getByRole('button', { name: t('discover:origin.typeCity') }).click();
  await page.getByRole('searchbox', { name: t('discover:cityPicker.search') }).fill('porto');
  await captureScreen(page, 'city-picker');

  await page.getByRole('button', { name: 'Porto Portugal' }).click();
  await captureScreen(page, 'none-nearby');

  await page.getByRole('button', { name: t('discover:country.all') }).click();
  await captureScreen(page, 'country-picker');
});

for (const [name, interceptRequests] of REQUEST_STATES) {
  test(`directory ${name}`, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.visitor);
    await interceptRequests(page, DIRECTORY_REQUEST);
    await page.getByRole('tab', { name: t('tabs.Discover') }).click();
    await captureScreen(page, name);
  });
}

test('gym profile', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.visitor, IN_BERLIN);
  await page.getByRole('tab', { name: t('tabs.Discover') }).click();
  await page.getByRole('button', { name: t('discover:origin.useLocation') }).click();
  await page.getByRole('button', { name: /Harbour Grappling/ }).click();
  await captureScreen(page, 'gym-profile', { isFullHeight: true });

  await page.getByRole('button', { name: t('discover:profile.requestToJoin') }).click();
  await expect(
    page.getByRole('button', { name: t('discover:profile.withdrawRequest') }),
  ).toBeVisible();
  await captureScreen(page, 'gym-profile-pending');

  await page.getByRole('button', { name: t('discover:profile.withdrawRequest') }).click();
  await captureScreen(page, 'gym-profile-withdraw');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('gyms:withdraw.confirm') })
    .click();
  await page.getByRole('button', { name: t('discover:profile.requestToJoin') }).waitFor();
  await captureScreen(page, 'gym-profile-withdrawn');
});

test('gym profile of a member', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, { link: `matspot://gyms/${demo.gym.id}` });
  await expect(page.getByText(demo.gym.phone)).toBeAttached();
  await captureScreen(page, 'gym-profile-member', { isFullHeight: true });
});
