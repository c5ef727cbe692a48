import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { expect, test } from './fixtures';

test('an admin sets up BJJ ranks and awards a stripe, and the student sees it', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const student = await addMember(gym, { display_name: 'Alex Kim' });
  const adminPage = await openApp(gym.admin);

  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await adminPage.getByRole('button', { name: /^Ranks/ }).click();
  await adminPage.getByRole('button', { name: 'Set up ranks' }).click();
  await adminPage.getByRole('button', { name: 'BJJ adults' }).click();
  await adminPage.getByRole('button', { name: 'Save ranks' }).click();

  await adminPage.getByRole('button', { name: 'All members' }).click();
  await adminPage.getByRole('button', { name: 'Alex Kim' }).click();
  await adminPage.getByRole('button', { name: 'Award a stripe or rank' }).click();
  await adminPage.getByRole('radio', { name: '1 stripe' }).click();
  await adminPage.getByRole('textbox', { name: 'Note' }).fill('Solid escapes');
  await adminPage.getByRole('button', { name: 'Award', exact: true }).click();
  await expect(adminPage.getByRole('button', { name: 'Award history' })).toBeVisible();

  const studentPage = await openApp(student);
  await studentPage
    .getByRole('button', { name: 'Brazilian Jiu-Jitsu: White belt, 1 stripe' })
    .click();
  await expect(studentPage.getByText('White belt · 1 stripe')).toBeVisible();
  await expect(studentPage.getByText('0 of 30 classes toward the next stripe')).toBeVisible();
  await studentPage.getByRole('button', { name: 'Award history' }).click();
  await expect(studentPage.getByText('Solid escapes')).toBeVisible();
});
