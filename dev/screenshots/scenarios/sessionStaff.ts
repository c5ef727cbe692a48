import { createClassTemplate } from '../../testing/api/classTemplates';
import { createGym } from '../../testing/api/gyms';
import { createSession, listSessions } from '../../testing/api/sessions';
import { openTabRow } from '../../testing/browser/interactions';
import { goOffline } from '../../testing/browser/network';
import { captureScreen, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

test('full session as an admin', async ({ demo, openApp, t }) => {
  const sessions = await listSessions(demo.gym);
  const session = sessions.find(({ waitlist_count }) => waitlist_count > 1);
  const page = await openApp(demo.admin, { link: `matspot://sessions/${session.id}` });
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  const closeSheet = () =>
    page.getByRole('button', { name: t('ui:close') }).click({ position: { x: 5, y: 5 } });
  await page.getByRole('heading', { name: t('templates:session.staff') }).waitFor();
  await captureScreen(page, 'staff-actions', { isFullHeight: true });

  await pressButton(t('templates:instructor.substitute'));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'substitute');
  await closeSheet();

  await pressButton(t('templates:bookings.title'));
  await captureScreen(page, 'bookings', { isFullHeight: true });
  const removeLabel = t('templates:removeMember.action', { name: '' }).trim();
  await pressButton(removeLabel);
  await captureScreen(page, 'remove-member');
  await closeSheet();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: removeLabel }).last().click();
  await captureScreen(page, 'remove-waitlisted-member');
  await closeSheet();
  await pressButton(t('ui:back'));

  await pressButton(t('templates:session.edit'));
  await captureScreen(page, 'edit', { isFullHeight: true });
  await pressButton(t('ui:back'));

  await pressButton(t('templates:cancel.action'));
  await page.getByLabel(t('templates:cancel.reason')).fill('Mats are being replaced');
  await captureScreen(page, 'cancel');
  await goOffline(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('templates:cancel.confirm') })
    .click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'cancel-offline');
});

test('session without bookings or an instructor', async ({ demo, openApp, t }) => {
  const session = await createSession(demo.gym, { title: 'Pad work', instructor_id: null });
  const page = await openApp(demo.admin, { link: `matspot://sessions/${session.id}` });
  await page.getByRole('button', { name: t('templates:bookings.title') }).click();
  await captureScreen(page, 'bookings-empty');

  await page.getByRole('button', { name: t('templates:bookMember.title') }).click();
  await captureScreen(page, 'book-member');
  await page.getByRole('searchbox').fill('Xaver');
  await page.getByText(t('templates:bookMember.emptyTitle')).waitFor();
  await captureScreen(page, 'book-member-no-match');
});

test('new single session', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, { link: 'matspot://schedule' });
  const addButton = page.getByRole('button', { name: t('templates:session.add') });
  await addButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule');
  await addButton.click();
  await captureScreen(page, 'new');
});

test('sessions without an instructor', async ({ demo, openApp, t }) => {
  await createClassTemplate(demo.gym, { weekday: 5, discipline: 'Boxing', instructor_id: null });
  const page = await openApp(demo.admin);
  await page.getByRole('tab', { name: t('common:tabs.Manage') }).click();
  await captureScreen(page, 'manage', { isFullHeight: true });
  await page.getByRole('button', { name: t('templates:unassigned.title') }).click();
  await captureScreen(page, 'unassigned');
});

test('last unassigned session', async ({ server, openApp, t }) => {
  const gym = await createGym(server);
  await createSession(gym, { instructor_id: null });
  const page = await openApp(gym.admin);
  await openTabRow(page, t('tabs.Manage'), t('templates:unassigned.title'));
  await page.getByRole('button', { name: 'Muay Thai' }).click();
  await page.getByRole('radio').click();
  await page.getByRole('button', { name: t('actions.save') }).click();
  await page.getByText(t('templates:unassigned.emptyTitle')).waitFor();
  await captureScreen(page, 'unassigned-empty');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`bookings ${state}`, async ({ server, openApp, t }) => {
    const gym = await createGym(server);
    const session = await createSession(gym);
    const page = await openApp(gym.admin, { link: `matspot://sessions/${session.id}` });
    await interceptRequests(page, /^GET \/sessions\/.+\/bookings$/);
    await page.getByRole('button', { name: t('templates:bookings.title') }).click();
    await captureScreen(page, `bookings-${state}`);
  });

  test(`unassigned ${state}`, async ({ server, openApp, t }) => {
    const gym = await createGym(server);
    await createSession(gym, { instructor_id: null });
    const page = await openApp(gym.admin);
    await interceptRequests(page, /\/unassigned-sessions$/);
    await openTabRow(page, t('tabs.Manage'), t('templates:unassigned.title'));
    await captureScreen(page, `unassigned-${state}`);
  });
}
