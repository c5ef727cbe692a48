import { listOpenEvents } from '../../../mobile/src/api/generated';

import { cancelEvent, createEvent } from '../../testing/api/events';
import { createGym } from '../../testing/api/gyms';
import type { TestUser } from '../../testing/api/users';
import { selectOption } from '../../testing/browser/forms';
import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import { captureScreen, expect, test } from '../fixtures';

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const REYKJAVIK = { latitude: 64.15, longitude: -21.94 };
const EVENTS_LINK = 'matspot://events';

async function findEventLink(user: TestUser, title: string): Promise<string> {
  const { data } = await listOpenEvents({ client: user.client });
  return `${EVENTS_LINK}/${data.items.find((event) => event.title === title)?.id}`;
}

test('events of the own gym', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link: EVENTS_LINK });
  await expect(page.getByText('Leg lock defence')).toBeVisible();
  await captureScreen(page, 'my-gym');

  await goOffline(page);
  await page.getByRole('radio', { name: t('events:filters.signedUp') }).click();
  await captureScreen(page, 'signed-up-offline');
});

for (const [name, geolocation] of [
  ['open-nearby', BERLIN],
  ['open-none-nearby', REYKJAVIK],
] as const) {
  test(name, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.student, {
      link: EVENTS_LINK,
      geolocation,
      permissions: ['geolocation'],
    });
    await page.getByRole('tab', { name: t('events:scopes.open') }).click();
    await selectOption(page, t('discover:origin.label'), t('discover:origin.device'));
    await expect(page.getByRole('checkbox')).toBeVisible();
    await captureScreen(page, name);
  });
}

test('visitor', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.visitor, { link: EVENTS_LINK });
  await page.getByRole('tab', { name: t('events:scopes.gym') }).click();
  await captureScreen(page, 'no-gym');

  await page.getByRole('radio', { name: t('events:filters.signedUp') }).click();
  await captureScreen(page, 'signed-up-empty');
});

for (const [name, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(name, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.student, {
      link: EVENTS_LINK,
      beforeLaunch: (newPage) => interceptRequests(newPage, /^GET \/gyms\/.*\/events$/),
    });
    await expect(page.getByRole('tab', { name: t('events:scopes.gym') })).toBeVisible();
    await captureScreen(page, name);
  });
}

for (const [name, title] of [
  ['detail', 'Clinch and elbows'],
  ['detail-signed-up', 'Sunday no-gi rolls'],
  ['detail-full', 'Riverside interclub'],
  ['detail-multi-day', 'Weekend camp by the sea'],
] as const) {
  test(name, async ({ demo, openApp }) => {
    const page = await openApp(demo.student, { link: await findEventLink(demo.student, title) });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, name, { isFullHeight: true });
  });
}

test('managing events', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page.getByRole('button', { name: t('events:title') }).click();
  await captureScreen(page, 'manage');

  await page.getByRole('button', { name: 'Leg lock defence' }).click();
  await captureScreen(page, 'detail-admin', { isFullHeight: true });

  await page.getByRole('button', { name: t('events:cancel.action') }).click();
  await captureScreen(page, 'cancel');

  await page.getByRole('button', { name: t('events:cancel.keep') }).click();
  await page.getByRole('button', { name: t('events:attendees.title'), exact: true }).click();
  await captureScreen(page, 'attendees');
});

test('editing an event', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, {
    link: await findEventLink(demo.admin, 'Leg lock defence'),
  });
  await page.getByRole('button', { name: t('events:form.editTitle') }).click();
  await page.getByRole('switch', { name: t('events:form.isOpen') }).click();
  await captureScreen(page, 'edit', { isFullHeight: true });
});

test('first event of a gym', async ({ server, openApp, t }) => {
  const page = await openApp((await createGym(server)).admin, { link: EVENTS_LINK });
  await expect(page.getByText(t('events:empty.titles.all'))).toBeVisible();
  await captureScreen(page, 'my-gym-empty');

  await page
    .getByRole('button', { name: t('events:form.createTitle') })
    .last()
    .click();
  await page.getByLabel(t('events:form.capacity')).fill('0');
  await page.getByRole('button', { name: t('events:form.publish') }).click();
  await captureScreen(page, 'create-invalid', { isFullHeight: true });
});

test('cancelled event with a long title', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const title = 'International winter championship for juniors and masters 27';
  const event = await createEvent(gym, { title, type: 'competition' });
  await cancelEvent(gym, event.id);
  const page = await openApp(gym.admin, { link: `${EVENTS_LINK}/${event.id}` });
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await captureScreen(page, 'detail-cancelled');
});
