import type { Page } from '@playwright/test';

import { addBookedMember, cancelBooking } from '../dev/testing/api/bookings';
import { addChild } from '../dev/testing/api/family';
import { createGym } from '../dev/testing/api/gyms';
import { addMember, createInviteCode } from '../dev/testing/api/members';
import { createSession } from '../dev/testing/api/sessions';
import { createUser } from '../dev/testing/api/users';
import { fillFields, pickPhoto, pressButton } from '../dev/testing/browser/interactions';
import { expect, test } from './fixtures';

const CHILD_NAMES = ['Emma Brandt', 'Theo Brandt'];

async function addChildToGym(page: Page, name: string, inviteCode: string) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Family');
  await pressButton(page, 'Add a child');
  await fillFields(page, { Name: name });
  await pressButton(page, 'Create profile');
  await pressButton(page, 'Join with code');
  await fillFields(page, { 'Invitation code': inviteCode });
  await pressButton(page, 'Join gym');
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

test('a parent books two children, and each attends one class', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const trainer = await addMember(gym, { role: 'trainer', display_name: 'Nina Berg' });
  const session = await createSession(gym, {
    capacity: 2,
    startsInMinutes: 25,
    instructor_id: trainer.id,
  });
  const otherMember = await addBookedMember(gym, session.id);
  const { code } = await createInviteCode(gym);
  const page = await openApp(await createUser(server, { display_name: 'Julia Brandt' }));

  await test.step('the parent adds both children to the gym', async () => {
    for (const name of CHILD_NAMES) await addChildToGym(page, name, code);
  });

  await test.step('Theo gets the last spot and Emma is waitlisted', async () => {
    await page.getByRole('tab', { name: 'Schedule' }).click();
    await pressButton(page, /Muay Thai/);
    await pressButton(page, 'Book');
    await pressButton(page, 'Emma Brandt: Join waitlist');
    await expect(page.getByText('Waitlist #1')).toBeVisible();
  });

  await test.step('Emma is promoted and the parent is told', async () => {
    await cancelBooking(otherMember, session.id);
    await expect(page.getByRole('button', { name: 'Emma Brandt: Cancel booking' })).toBeVisible();
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByRole('button', { name: /Emma Brandt.*A spot opened/ })).toBeVisible();
  });

  await test.step('the trainer marks both children', async () => {
    const link = `matspot://sessions/${session.id}/attendance`;
    const trainerPage = await openApp(trainer, { link });
    await expect(trainerPage.getByText('Guardian: Julia Brandt')).toHaveCount(2);
    await pressButton(trainerPage, 'Mark 2 present');
    await expect(trainerPage.getByText('Saved', { exact: true })).toBeVisible();
  });

  await test.step("each child's Progress shows one class", async () => {
    for (const name of CHILD_NAMES) {
      await page.getByRole('tab', { name: 'Home' }).click();
      await page.getByRole('radio', { name }).click();
      await page.getByRole('tab', { name: 'Progress' }).click();
      await expect(page.getByRole('button', { name: `For ${name}` })).toBeVisible();
      await expect(page.getByRole('group', { name: 'Total classes: 1' })).toBeVisible();
    }
  });
});

test("a parent adds a child's photo and removes it", async ({ server, openApp }) => {
  const guardian = await createUser(server);
  await addChild(guardian, 'Emma Kim');
  const page = await openApp(guardian, { link: 'matspot://settings' });
  const photo = page.locator('img').filter({ visible: true });
  await pressButton(page, 'Family');
  await pressButton(page, /Emma Kim/);

  await pickPhoto(page, 'Add photo');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);

  await pressButton(page, 'Remove photo');
  await expect(photo).toBeHidden();
});
