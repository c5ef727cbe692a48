import { sendGymAnnouncement } from '../../../mobile/src/api/generated';
import { addBookedMember, addWaitlistedMember, cancelBooking } from '../../testing/api/bookings';
import { createGym } from '../../testing/api/gyms';
import { addMember } from '../../testing/api/members';
import { createSession } from '../../testing/api/sessions';
import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import { setPushPermission } from '../../testing/browser/pushPermission';
import { captureScreen, expect, test } from '../fixtures';

const INBOX_LINK = 'matspot://inbox';

test('home banner', async ({ server, openApp, t }) => {
  const gym = await createGym(server, { timezone: 'Europe/Berlin' });
  const session = await createSession(gym, { capacity: 1 });
  const bookedMember = await addBookedMember(gym, session.id);
  const promotedMember = await addWaitlistedMember(gym, session.id);
  await cancelBooking(bookedMember, session.id);
  await sendGymAnnouncement({
    client: gym.admin.client,
    path: { id: gym.id },
    body: { text: 'The showers are closed today.' },
  });
  const page = await openApp(promotedMember);
  await page.getByRole('button', { name: t('ui:dismiss') }).waitFor();
  await captureScreen(page, 'home-banner');
});

test('inbox', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link: INBOX_LINK });
  await expect(page.getByRole('heading', { name: t('notifications:inbox.title') })).toBeVisible();
  await captureScreen(page, 'inbox');

  await goOffline(page);
  await captureScreen(page, 'inbox-offline');
});

for (const [name, interceptRequests] of [
  ['inbox-loading', stallRequests],
  ['inbox-error', failRequests],
  ['inbox-empty', undefined],
] as const) {
  test(name, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.visitor, {
      link: INBOX_LINK,
      beforeLaunch: (newPage) => interceptRequests?.(newPage, /^GET \/me\/notifications$/),
    });
    await expect(page.getByRole('heading', { name: t('notifications:inbox.title') })).toBeVisible();
    await captureScreen(page, name);
  });
}

for (const permission of ['granted', 'askable', 'blocked'] as const) {
  test(`settings with permission ${permission}`, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.visitor, {
      link: INBOX_LINK,
      beforeLaunch: (newPage) => setPushPermission(newPage, permission),
    });
    await page.getByRole('button', { name: t('notifications:inbox.openSettings') }).click();
    await captureScreen(page, `settings-${permission}`, { isFullHeight: true });
  });
}

test('permission prompt', async ({ server, openApp, t }) => {
  const gym = await createGym(server, { timezone: 'Europe/Berlin' });
  const session = await createSession(gym);
  const page = await openApp(await addMember(gym), {
    link: `matspot://sessions/${session.id}`,
    beforeLaunch: (newPage) => setPushPermission(newPage, 'askable'),
  });
  await page.getByRole('button', { name: t('schedule:actions.book'), exact: true }).click();
  await expect(page.getByRole('dialog', { name: t('notifications:prompt.title') })).toBeVisible();
  await captureScreen(page, 'permission-prompt');
});
