import { createGymClosure } from '../../testing/api/closures';
import { createGym } from '../../testing/api/gyms';
import { pickDateTime } from '../../testing/browser/forms';
import { captureScreen, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

const getListLink = (gymId: string) => `matspot://gyms/${gymId}/closures`;

test('empty list', async ({ server, openApp, t }) => {
  const gym = await createGym(server);
  const page = await openApp(gym.admin, { link: getListLink(gym.id) });
  await page.getByText(t('closures:list.emptyTitle')).waitFor();
  await captureScreen(page, 'list-empty');
});

test('new closure', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, { link: getListLink(demo.gym.id) });
  await page.getByRole('button', { name: t('closures:list.add') }).click();
  await page.getByRole('button', { name: t('closures:create.submit') }).click();
  await captureScreen(page, 'new-invalid');

  await pickDateTime(page, t('closures:create.firstDate'), '2027-01-15', t('ui:done'));
  await pickDateTime(page, t('closures:create.lastDate'), '2027-01-17', t('ui:done'));
  await page.getByRole('textbox').fill('Team trip to the nationals');
  await captureScreen(page, 'new-preview');
});

test('current closure', async ({ demo, openApp, t }) => {
  const reason = 'Water damage in the changing rooms';
  await createGymClosure(demo.gym, { last_date: '2027-01-13', reason });

  const studentPage = await openApp(demo.student, { link: 'matspot://schedule' });
  await studentPage.getByRole('status').filter({ hasText: reason }).waitFor();
  await captureScreen(studentPage, 'schedule');

  const page = await openApp(demo.admin, { link: getListLink(demo.gym.id) });
  const deleteButton = page.getByRole('button', { name: t('closures:delete.action', { reason }) });
  await deleteButton.waitFor();
  await captureScreen(page, 'list');
  await deleteButton.click();
  await captureScreen(page, 'delete');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`list ${state}`, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.admin, {
      link: getListLink(demo.gym.id),
      beforeLaunch: (newPage) => interceptRequests(newPage, /\/closures$/),
    });
    await page.getByRole('heading', { name: t('closures:list.title') }).waitFor();
    await captureScreen(page, `list-${state}`);
  });
}
