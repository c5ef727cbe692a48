import { addBookedMember, addWaitlistedMember } from '../dev/testing/api/bookings';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { createSession } from '../dev/testing/api/sessions';
import { expect, test } from './fixtures';

const MESSAGE = 'Please use the side entrance today.';

test("an admin's announcement appears on a member's Home and stays in the inbox", async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const memberPage = await openApp(await addMember(gym));
  const adminPage = await openApp(gym.admin);

  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await adminPage.getByRole('button', { name: 'Announcements' }).click();
  await adminPage.getByRole('button', { name: 'New announcement' }).click();
  await adminPage.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await adminPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(memberPage.getByText(MESSAGE)).toBeVisible();
  await memberPage.getByRole('button', { name: 'Dismiss' }).click();
  await expect(memberPage.getByText(MESSAGE)).toBeHidden();
  await memberPage.getByRole('button', { name: 'Inbox' }).click();
  await expect(memberPage.getByText(MESSAGE)).toBeVisible();
});

test("an instructor's announcement reaches the waitlist and opens the class", async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const instructor = await addMember(gym, { role: 'trainer' });
  const session = await createSession(gym, { capacity: 1, instructor_id: instructor.id });
  await addBookedMember(gym, session.id);
  const memberPage = await openApp(await addWaitlistedMember(gym, session.id));
  const instructorPage = await openApp(instructor, { link: `matspot://sessions/${session.id}` });

  await instructorPage.getByRole('button', { name: 'Send an announcement' }).click();
  await instructorPage.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await instructorPage.getByRole('button', { name: 'Send', exact: true }).click();

  await memberPage.getByText(MESSAGE).click();
  await expect(memberPage.getByRole('button', { name: 'Leave waitlist' })).toBeVisible();
});
