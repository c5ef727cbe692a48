import {
  createAttendedSession,
  createTaughtSession,
  getMarkedStatuses,
} from '../dev/testing/api/attendance';
import { setServerTime } from '../dev/testing/api/clock';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { createSession } from '../dev/testing/api/sessions';
import {
  goOffline,
  goOnline,
  restartOffline,
  waitUntilStored,
} from '../dev/testing/browser/network';
import type { AttendanceMarkResultList } from '../mobile/src/api/generated';
import { expect, test } from './fixtures';

test('three offline marks sync once, although a response is lost', async ({ server, openApp }) => {
  const { gym, trainer, session } = await createTaughtSession(server);
  await setServerTime(server, session.starts_at);
  const page = await openApp(trainer);
  await waitUntilStored(page, 'marking_opens_at');
  await restartOffline(page);

  await page.getByRole('button', { name: 'Take attendance' }).click();
  for (const name of ['Alex Kim', 'Dana Silva', 'Jonas Weber']) {
    await page.getByRole('radio', { name: `${name}: Present` }).click();
  }
  await expect(page.getByRole('status').filter({ hasText: 'Will sync · 3 marks' })).toBeVisible();

  const outcomesByRequest: string[][] = [];
  await page.route('**/sessions/*/attendance', async (route) => {
    const response = await route.fetch();
    const { items } = (await response.json()) as AttendanceMarkResultList;
    outcomesByRequest.push(items.map(({ outcome }) => outcome));
    await (outcomesByRequest.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await goOnline(page);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(outcomesByRequest).toEqual([
    ['applied', 'applied', 'applied'],
    ['duplicate', 'duplicate', 'duplicate'],
  ]);
  expect(await getMarkedStatuses(gym, session.id)).toEqual({
    'Alex Kim': 'present',
    'Dana Silva': 'present',
    'Jonas Weber': 'present',
  });
});

test('two phones on one roster stay in sync', async ({ server, openApp }) => {
  const { gym, trainer, link } = await createTaughtSession(server);
  const trainerPage = await openApp(trainer, { link });
  const adminPage = await openApp(gym.admin, { link });

  await trainerPage.getByRole('radio', { name: 'Alex Kim: Present' }).click();
  await expect(adminPage.getByRole('radio', { name: 'Alex Kim: Present' })).toBeChecked();

  await adminPage.getByRole('radio', { name: 'Alex Kim: Absent' }).click();
  await expect(trainerPage.getByRole('radio', { name: 'Alex Kim: Absent' })).toBeChecked();
});

test('rows stay in position while marks are queued and saved', async ({ server, openApp }) => {
  const { trainer, link } = await createTaughtSession(server);
  const page = await openApp(trainer, { link, viewport: { width: 320, height: 568 } });
  const markButton = page.getByRole('radio', { name: 'Dana Silva: Present' });
  await expect(markButton).toBeVisible();
  await markButton.hover();
  const expectedBox = await markButton.boundingBox();

  await goOffline(page);
  await markButton.click();
  await expect(markButton).toBeChecked();
  expect(await markButton.boundingBox()).toEqual(expectedBox);

  await goOnline(page);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await markButton.boundingBox()).toEqual(expectedBox);
});

test('a present mark in week 4 extends a streak of 3', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const student = await addMember(gym, { display_name: 'Alex Kim' });
  for (const start_date of ['2027-01-13', '2027-01-20', '2027-01-27']) {
    await createAttendedSession(gym, student.id, { start_date });
  }
  const session = await createSession(gym, { start_date: '2027-02-03' });
  await setServerTime(server, session.starts_at);
  const studentPage = await openApp(student);

  await studentPage.getByRole('tab', { name: 'Progress' }).click();
  await expect(studentPage.getByLabel('Current streak: 3 weeks')).toBeVisible();

  const adminPage = await openApp(gym.admin);
  await adminPage.getByRole('button', { name: 'Take attendance' }).click();
  await adminPage.getByRole('button', { name: 'Add walk-in' }).click();
  await adminPage.getByRole('button', { name: 'Mark Alex Kim present' }).click();
  await expect(studentPage.getByLabel('Current streak: 4 weeks')).toBeVisible();
});

test('a trainer reaches the staff actions of an upcoming session from Home', async ({
  server,
  openApp,
}) => {
  const { trainer } = await createTaughtSession(server, { start_time: '18:00' });
  const page = await openApp(trainer);

  await page.getByRole('button', { name: '3 booked' }).click();
  await page.getByRole('button', { name: 'Class details' }).click();

  await expect(page.getByRole('button', { name: 'Choose a substitute' })).toBeVisible();
});
