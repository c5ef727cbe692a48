import { addBookedMember } from '../dev/testing/api/bookings';
import { setServerTime } from '../dev/testing/api/clock';
import { createGym } from '../dev/testing/api/gyms';
import { waitForPush } from '../dev/testing/api/pushes';
import { createSession } from '../dev/testing/api/sessions';
import { selectOption } from '../dev/testing/browser/forms';
import { expect, test } from './fixtures';

test('a student who chooses a day of lead time is reminded the day before', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server, { timezone: 'Europe/Berlin' });
  const session = await createSession(gym, { start_date: '2027-01-13' });
  const student = await addBookedMember(gym, session.id);
  const page = await openApp(student, { link: 'matspot://settings' });

  await page.getByRole('button', { name: 'Notifications' }).click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await selectOption(page, 'Before my classes and events', '1 day before');
  await saveResponse;
  await setServerTime(server, '2027-01-12T18:00:00+01:00');

  expect((await waitForPush(student)).body).toContain('Muay Thai starts at 18:00.');
});

test('an instructor goes from the reminder of an unmarked class to its roster', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  await addBookedMember(gym, session.id, { display_name: 'Dana Silva' });
  await setServerTime(server, session.ends_at);
  const page = await openApp(gym.admin);

  await page.getByRole('button', { name: /^Inbox, \d+ unread/ }).click();
  await page
    .getByRole('button', { name: "Attendance for Muay Thai 18:00 isn't marked yet." })
    .click();

  await expect(page.getByText('Dana Silva')).toBeVisible();
});
