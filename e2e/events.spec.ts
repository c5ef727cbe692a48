import { setServerTime } from '../dev/testing/api/clock';
import { createEvent, getEvent, signUpForEvent } from '../dev/testing/api/events';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { createUser } from '../dev/testing/api/users';
import { pickDateTime, selectOption } from '../dev/testing/browser/forms';
import { expect, test } from './fixtures';

test('a member signs up for an open event at another gym and finds it under their events', async ({
  server,
  openApp,
}) => {
  const hostGym = await createGym(server, { name: 'Eight Limbs Gym' });
  const event = await createEvent(hostGym, {
    title: 'Sunrise rolls',
    start_time: '06:00',
    is_open: true,
  });
  const guest = await addMember(await createGym(server));
  const page = await openApp(guest);

  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('tab', { name: 'Open events' }).click();
  await page.getByRole('button', { name: 'Sunrise rolls' }).click();
  await page.getByRole('button', { name: 'Sign up' }).click();

  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  expect((await getEvent(guest, event.id)).is_signed_up).toBe(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Signed up' }).click();
  await expect(page.getByRole('button', { name: /Sunrise rolls.*Signed up/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('heading', { name: 'Your events' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sunrise rolls.*Eight Limbs Gym$/ })).toBeVisible();
});

test("an event that an admin publishes appears on a member's phone", async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const memberPage = await openApp(await addMember(gym), { link: 'matspot://events' });
  await expect(memberPage.getByText('No events coming up')).toBeVisible();
  const adminPage = await openApp(gym.admin);

  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await adminPage.getByRole('button', { name: 'Events' }).click();
  await adminPage.getByRole('button', { name: 'New event' }).click();
  await selectOption(adminPage, 'Type', 'Competition');
  await adminPage.getByLabel('Title').fill('Winter interclub');
  await pickDateTime(adminPage, 'Start date', '2027-01-30');
  await pickDateTime(adminPage, 'End date', '2027-01-31');
  await adminPage.getByLabel('Spots (optional)').fill('64');
  await adminPage.getByRole('button', { name: 'Publish event' }).click();

  await expect(
    memberPage.getByRole('button', {
      name: /Competition Winter interclub 30–31 January.*64 of 64 free/,
    }),
  ).toBeVisible();
});

test('a guest is told on Home when the admin cancels the event', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const event = await createEvent(gym, { title: 'Leg lock defence', is_open: true });
  const guest = await createUser(server);
  await signUpForEvent(guest, event.id);
  const guestPage = await openApp(guest);
  await expect(guestPage.getByRole('heading', { name: 'Your events' })).toBeVisible();
  const adminPage = await openApp(gym.admin, { link: `matspot://events/${event.id}` });

  await adminPage.getByRole('button', { name: 'Cancel event' }).click();
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Cancel event' }).click();

  await expect(guestPage.getByText('Leg lock defence is cancelled.')).toBeVisible();
  await expect(guestPage.getByRole('heading', { name: 'Your events' })).toBeHidden();
});

test('a trainer opens the attendees of a grading after it has ended', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const trainer = await addMember(gym, { role: 'trainer' });
  const event = await createEvent(gym, { type: 'grading', title: 'Winter grading' });
  await signUpForEvent(await addMember(gym, { display_name: 'Dana Silva' }), event.id);
  await setServerTime(server, event.ends_at);
  const page = await openApp(trainer, { link: 'matspot://events' });

  await page.getByRole('button', { name: 'Past events' }).click();
  await page.getByRole('button', { name: 'Winter grading' }).click();
  await page.getByRole('button', { name: 'Attendees' }).click();

  await expect(page.getByText('Dana Silva')).toBeVisible();
});
