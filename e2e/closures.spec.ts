import { addBookedMember } from '../dev/testing/api/bookings';
import { createGymClosure } from '../dev/testing/api/closures';
import { createGym } from '../dev/testing/api/gyms';
import { createSession } from '../dev/testing/api/sessions';
import { pickDateTime } from '../dev/testing/browser/forms';
import { expect, test } from './fixtures';

test('a closure cancels a booked session and shows its reason on Schedule', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const member = await addBookedMember(gym, (await createSession(gym)).id);
  const memberPage = await openApp(member, { link: 'matspot://schedule' });
  const adminPage = await openApp(gym.admin);

  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await adminPage.getByRole('button', { name: 'Closures' }).click();
  await adminPage.getByRole('button', { name: 'Add a closure' }).click();
  await pickDateTime(adminPage, 'First day', '2027-01-12');
  await pickDateTime(adminPage, 'Last day', '2027-01-14');
  await adminPage.getByLabel('Reason').fill('Renovation');
  await expect(adminPage.getByText('1 upcoming class will be cancelled.')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Close on these days' }).click();

  await expect(memberPage.getByText('Closed 12–14 January: Renovation')).toBeVisible();
  await expect(memberPage.getByText('No classes today')).toBeVisible();
});

test('deleting a closure lets a member book again', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const member = await addBookedMember(gym, (await createSession(gym)).id);
  await createGymClosure(gym, { reason: 'Renovation' });
  const memberPage = await openApp(member, { link: 'matspot://schedule' });
  await expect(memberPage.getByText('No classes today')).toBeVisible();
  const adminPage = await openApp(gym.admin, { link: `matspot://gyms/${gym.id}/closures` });

  await adminPage.getByRole('button', { name: 'Delete Renovation' }).click();
  await adminPage.getByRole('button', { name: 'Delete closure' }).click();

  await expect(memberPage.getByRole('button', { name: /^Book\b/ })).toBeEnabled();
});
