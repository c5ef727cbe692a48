import type { Page } from '@playwright/test';

import { addBookedMember, addWaitlistedMember } from '../dev/testing/api/bookings';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { registerPushToken, waitForPush } from '../dev/testing/api/pushes';
import { addRegularMember } from '../dev/testing/api/regularMembers';
import { createSession, getSession } from '../dev/testing/api/sessions';
import { waitUntil } from '../dev/testing/waitUntil';
import { expect, test } from './fixtures';

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Holds each page's booking request until every page has sent one. */
async function synchronizeBookingRequests(pages: Page[]) {
  let requestCount = 0;
  for (const page of pages) {
    await page.route('**/sessions/*/bookings', async (route) => {
      requestCount += 1;
      await waitUntil('every page has sent its request', async () => requestCount === pages.length);
      await route.continue();
    });
  }
}

test('a student books the last free spot from the schedule in two taps', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 2 });
  await addBookedMember(gym, session.id);
  const page = await openApp(await addMember(gym));

  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await page.getByRole('button', { name: 'Book', exact: true }).tap();

  await expect(page.getByRole('button', { name: '0 of 2 free' })).toBeVisible();
  await expect(getVisibleText(page, 'Booked').last()).toBeVisible();
});

test('a student joins the waitlist of a full session', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  await addBookedMember(gym, session.id);
  const page = await openApp(await addMember(gym), { link: `matspot://sessions/${session.id}` });
  await expect(page.getByRole('heading', { name: 'Muay Thai' })).toBeVisible();

  await page.getByRole('button', { name: 'Join waitlist' }).tap();

  await expect(getVisibleText(page, 'Waitlist #1')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeHidden();
});

test('a cancellation promotes and notifies the first waitlisted student', async ({
  server,
  openApp,
}) => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  const bookedUser = await addBookedMember(gym, session.id);
  const waitlistedUser = await addWaitlistedMember(gym, session.id);
  await registerPushToken(waitlistedUser);
  const waitlistedPage = await openApp(waitlistedUser);
  await expect(waitlistedPage.getByText('Waitlist #1')).toBeVisible();
  const bookedPage = await openApp(bookedUser);

  await bookedPage.getByRole('button', { name: 'Next class' }).tap();
  await bookedPage.getByRole('button', { name: 'Cancel booking' }).tap();
  await bookedPage.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).tap();

  const promotionText = "A spot opened in Muay Thai 18:00 — you're booked";
  await expect(bookedPage.getByRole('button', { name: 'Join waitlist' })).toBeVisible();
  await expect(waitlistedPage.getByText(promotionText)).toBeVisible();
  await expect(waitlistedPage.getByRole('button', { name: 'Next class' })).toContainText('Booked');
  expect(await waitForPush(waitlistedUser)).toMatchObject({ body: promotionText });
  expect(await getSession(gym.admin, session.id)).toMatchObject({ booked_count: 1 });
});

test('exactly one of two students gets the last spot', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity: 1 });
  const link = `matspot://sessions/${session.id}`;
  const pages = [
    await openApp(await addMember(gym), { link }),
    await openApp(await addMember(gym), { link }),
  ];
  await synchronizeBookingRequests(pages);

  const outcomes = await Promise.all(
    pages.map(async (page) => {
      await page.getByRole('heading', { name: 'Muay Thai' }).waitFor();
      await page.getByRole('button', { name: 'Book', exact: true }).tap();
      return page
        .getByText(/^Booked$|^Class is full/)
        .filter({ visible: true })
        .textContent();
    }),
  );

  expect(outcomes.sort()).toEqual(['Booked', 'Class is full — join waitlist?']);
  expect(await getSession(gym.admin, session.id)).toMatchObject({ booked_count: 1 });
});

test('a regular books their usual class with one tap', async ({ server, openApp }) => {
  const page = await openApp(await addRegularMember(await createGym(server)));
  await expect(page.getByRole('heading', { name: 'Your usual class' })).toBeVisible();

  await page.getByRole('button', { name: 'Book', exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Next class' })).toContainText('Tue 26 Jan');
});
