import { readFile } from 'node:fs/promises';

import { createEvent } from '../dev/testing/api/events';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { countUpcomingBookings, createWeeklyClass } from '../dev/testing/api/recurringBookings';
import { addRegularMember } from '../dev/testing/api/regularMembers';
import { expect, test } from './fixtures';

test('a student books every week and cancels one date', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const { sessions, link } = await createWeeklyClass(gym);
  const student = await addMember(gym);
  const page = await openApp(student, { link });
  const sheet = page.getByRole('dialog');

  await page.getByRole('switch', { name: 'Book every week' }).tap();
  await expect(sheet.getByText('Booked', { exact: true })).toHaveCount(sessions.length);
  await sheet.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Cancel booking' }).tap();
  await sheet.getByRole('button', { name: 'Cancel booking' }).tap();

  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Book every week' })).toBeChecked();
  expect(await countUpcomingBookings(student)).toBe(sessions.length - 1);
});

test('a regular books their usual class with one tap', async ({ server, openApp }) => {
  const page = await openApp(await addRegularMember(await createGym(server)));
  await expect(page.getByRole('heading', { name: 'Your usual class' })).toBeVisible();

  await page.getByRole('button', { name: 'Book', exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Next class' })).toContainText('Tue 26 Jan');
});

test('a student adds an event to the calendar', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const event = await createEvent(gym);
  const page = await openApp(await addMember(gym), { link: `matspot://events/${event.id}` });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Add to calendar' }).tap(),
  ]);

  const entry: unknown = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(entry).toMatchObject({ title: event.title, startsAt: event.starts_at });
});
