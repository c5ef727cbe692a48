import type { Page } from '@playwright/test';

import { waitForLoginCode } from '../dev/testing/api/emails';
import { createGym } from '../dev/testing/api/gyms';
import { createInviteCode } from '../dev/testing/api/members';
import { createSession } from '../dev/testing/api/sessions';
import { createUser } from '../dev/testing/api/users';
import { getPickerField } from '../dev/testing/browser/forms';
import { pickPhoto } from '../dev/testing/browser/interactions';
import { listMyMemberships, revokeInviteCode } from '../mobile/src/api/generated';
import { expect, test } from './fixtures';

async function signUp(page: Page, name: string, email: string) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse battery');
  await page.getByRole('button', { name: 'Sign up' }).click();
}

test('an owner sets up a gym, and an invited student signs up and books', async ({
  server,
  openApp,
}, { testId, repeatEachIndex }) => {
  const ownerEmail = `owner-${repeatEachIndex}@${testId}.example`;
  const ownerPage = await openApp();

  await test.step('the owner signs up and creates the gym', async () => {
    await signUp(ownerPage, 'Maria Santos', ownerEmail);
    await ownerPage.getByRole('button', { name: 'Set it up' }).click();
    await ownerPage.getByLabel('Gym name').fill('Isar Fight Club');
    await ownerPage.getByLabel('Street and number').fill('Auenstraße 7');
    await getPickerField(ownerPage, 'City').click();
    await ownerPage.getByRole('searchbox').fill('Munich');
    await ownerPage.getByRole('button', { name: /^Munich/ }).click();
    await ownerPage.getByRole('checkbox', { name: 'Muay Thai' }).click();
    await ownerPage.getByRole('button', { name: 'Create gym' }).click();
    await ownerPage.getByLabel('6-digit code').fill(await waitForLoginCode(server, ownerEmail));
  });

  await test.step('the owner adds a weekly class', async () => {
    await ownerPage.getByRole('button', { name: 'Add classes' }).click();
    await ownerPage.getByRole('checkbox', { name: 'Tuesday' }).click();
    await ownerPage.getByRole('button', { name: 'Add to schedule' }).click();
    await expect(ownerPage.getByText('1 of 3 steps done')).toBeVisible();
  });

  const appLink = await test.step('the owner shares a page that links to the app', async () => {
    await ownerPage.getByRole('button', { name: 'Invite members' }).click();
    await ownerPage.getByRole('button', { name: 'Create code' }).click();
    await ownerPage.getByRole('button', { name: 'Share' }).click();
    const sharedText = await ownerPage.evaluate(() => navigator.clipboard.readText());
    await ownerPage.goto(sharedText.slice(sharedText.indexOf('http')));
    return ownerPage.getByRole('link', { name: 'Open in Matspot' }).getAttribute('href');
  });

  const studentPage = await openApp(undefined, { link: appLink ?? undefined });
  await signUp(studentPage, 'Alex Kim', ownerEmail.replace('owner', 'student'));
  await studentPage.getByRole('button', { name: 'Join gym' }).click();
  await studentPage.getByRole('tab', { name: 'Schedule' }).click();
  await studentPage.getByRole('button', { name: /^Book/ }).click();

  await expect(studentPage.getByText('Booked', { exact: true }).last()).toBeVisible();
});

test('a revoked code is refused and creates no membership', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const { id, code } = await createInviteCode(gym);
  await revokeInviteCode({ client: gym.admin.client, path: { id } });
  const visitor = await createUser(server);
  const page = await openApp(visitor);

  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByLabel('Invitation code').fill(code);
  await page.getByRole('button', { name: 'Join gym' }).click();

  await expect(page.getByText('This code is no longer valid')).toBeVisible();
  expect((await listMyMemberships({ client: visitor.client })).data.items).toEqual([]);
});

test("an approval shows the gym's classes on the requester's Home without a refresh", async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server, { is_listed: true });
  await createSession(gym, { title: 'Fundamentals' });
  const requesterPage = await openApp(await createUser(server), {
    link: `matspot://gyms/${gym.id}`,
  });
  const adminPage = await openApp(gym.admin);
  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await requesterPage.getByRole('button', { name: 'Request to join' }).click();
  await requesterPage.getByRole('button', { name: 'Back' }).click();
  await expect(requesterPage.getByRole('button', { name: 'Awaiting approval' })).toBeVisible();

  await adminPage.getByRole('button', { name: 'Join requests 1 waiting' }).click();
  await adminPage.getByRole('button', { name: 'Approve Alex Kim' }).click();

  await expect(requesterPage.getByText('Fundamentals')).toBeVisible();
  await expect(requesterPage.getByText('Awaiting approval')).toBeHidden();
});

test('an admin uploads and removes the gym photo', async ({ server, openApp }) => {
  const page = await openApp((await createGym(server)).admin);
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Gym profile' }).click();
  const photos = page.locator('img[src*="/photos/"]');

  await pickPhoto(page, 'Add photo');
  await expect(photos.last()).toHaveJSProperty('naturalWidth', 1024);

  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(photos).toHaveCount(0);
});
