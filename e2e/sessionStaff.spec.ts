import { addBookedMember, addWaitlistedMember } from '../dev/testing/api/bookings';
import { createClassTemplate } from '../dev/testing/api/classTemplates';
import { createGym } from '../dev/testing/api/gyms';
import { registerPushToken, waitForPush } from '../dev/testing/api/pushes';
import { createSession, getSession, listSessions } from '../dev/testing/api/sessions';
import { pickDateTime } from '../dev/testing/browser/forms';
import { expect, test } from './fixtures';

test('cancelling a session notifies its booked and waitlisted members and cancels their bookings', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  const members = [
    await addBookedMember(gym, session.id),
    await addWaitlistedMember(gym, session.id),
  ];
  await Promise.all(members.map(registerPushToken));
  const memberPage = await openApp(members[0]);
  await expect(memberPage.getByText('Booked', { exact: true })).toBeVisible();
  const adminPage = await openApp(gym.admin, { link: `matspot://sessions/${session.id}` });

  await adminPage.getByRole('button', { name: 'Cancel class' }).click();
  await adminPage.getByLabel('Reason (optional)').fill('Mats are being replaced');
  await adminPage.getByRole('button', { name: 'Cancel the class' }).click();

  await expect(memberPage.getByText('Mats are being replaced')).toBeVisible();
  await expect(memberPage.getByText('Booked', { exact: true })).toBeHidden();
  for (const member of members) {
    expect((await waitForPush(member)).body).toContain('Mats are being replaced');
    expect((await getSession(member, session.id)).my_booking).toBeUndefined();
  }
});

test('a member keeps their booking when the admin moves the template', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  await createClassTemplate(gym);
  const [session] = await listSessions(gym);
  const memberPage = await openApp(await addBookedMember(gym, session.id));
  const adminPage = await openApp(gym.admin);

  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await adminPage.getByRole('button', { name: 'Class templates' }).click();
  await adminPage.getByRole('button', { name: '10 spots' }).click();
  await pickDateTime(adminPage, 'Starts', '18:30');
  await expect(adminPage.getByText('upcoming classes move to 18:30')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Save changes' }).click();

  await expect(memberPage.getByText('Today 18:30–19:30')).toBeVisible();
  await expect(memberPage.getByText('Booked', { exact: true })).toBeVisible();
});
