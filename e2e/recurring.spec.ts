import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import {
  countUpcomingBookings,
  createTemplateWithSessions,
} from '../dev/testing/api/recurringBookings';
import { expect, test } from './fixtures';

test('a student books every week and cancels one date', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const { sessions, link } = await createTemplateWithSessions(gym);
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
