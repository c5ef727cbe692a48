import { listChildProfiles } from '../../../mobile/src/api/generated';
import { addChild } from '../../testing/api/family';
import { listSessions } from '../../testing/api/sessions';
import { openLink } from '../../testing/browser/app';
import { pressButton } from '../../testing/browser/interactions';
import { failRequests, stallRequests } from '../../testing/browser/network';
import type { DemoData } from '../demoData';
import { captureScreen, test } from '../fixtures';

const link = 'matspot://settings';

/** The demo children are booked into the first of these sessions. */
async function listChildrenSessions(demo: DemoData) {
  return (await listSessions(demo.gym)).filter(({ title }) => title === 'Kids');
}

test('acting for a child', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.parent);
  await page.getByRole('radio', { name: 'Emma Brandt' }).waitFor();
  await captureScreen(page, 'home-guardian');

  await page.getByRole('radio', { name: 'Emma Brandt' }).click();
  await captureScreen(page, 'home-child');

  for (const tabName of ['Events', 'Progress', 'Schedule'] as const) {
    await page.getByRole('tab', { name: t(`common:tabs.${tabName}`), exact: true }).click();
    await captureScreen(page, tabName.toLowerCase());
  }
  await pressButton(page, /Emma Brandt/);
  await captureScreen(page, 'profile-menu');
});

test('booking for a sibling', async ({ demo, openApp, t }) => {
  const { data: children } = await listChildProfiles({ client: demo.parent.client });
  const [bookedSession, nextSession] = await listChildrenSessions(demo);
  const query = `profile_id=${children.items[0]?.id}`;
  const page = await openApp(demo.parent, {
    link: `matspot://sessions/${nextSession?.id}?${query}`,
  });
  await page.getByRole('button', { name: 'Theo Brandt: ' }).waitFor();
  await captureScreen(page, 'session', { isFullHeight: true });

  await openLink(page, `matspot://sessions/${bookedSession?.id}?${query}`);
  await captureScreen(page, 'session-booked', { isFullHeight: true });

  await pressButton(page, `Theo Brandt: ${t('schedule:actions.cancel')}`);
  await captureScreen(page, 'session-cancel');
});

test("a child's link above typed text", async ({ demo, openApp, t }) => {
  const child = await addChild(demo.admin, 'Lia Santos');
  const [, session] = await listChildrenSessions(demo);
  const page = await openApp(demo.admin, { link: `matspot://sessions/${session?.id}` });
  await page.getByRole('button', { name: t('templates:cancel.action') }).click();
  await page.getByLabel(t('templates:cancel.reason')).fill('New mats');

  await openLink(page, `matspot://schedule?profile_id=${child.id}`);
  await page.getByRole('dialog', { name: t('common:unsavedChanges.title') }).waitFor();
  await captureScreen(page, 'discard-draft');
});

test('managing children', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.parent, { link });
  await pressButton(page, t('family:title'));
  await captureScreen(page, 'family');

  await pressButton(page, /Theo Brandt/);
  await captureScreen(page, 'child');

  await pressButton(page, t('family:rename'));
  await captureScreen(page, 'child-rename');

  await pressButton(page, t('ui:back'));
  await pressButton(page, t('gyms:join.title'));
  await captureScreen(page, 'child-join');

  await pressButton(page, t('ui:back'));
  await pressButton(page, t('family:delete.action'));
  await captureScreen(page, 'child-delete');
});

test('no children', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link });
  await pressButton(page, t('family:title'));
  await captureScreen(page, 'family-empty');

  await pressButton(page, t('family:add.title'));
  await captureScreen(page, 'add-child');
});

for (const [state, intercept] of Object.entries({ loading: stallRequests, error: failRequests })) {
  test(`family ${state}`, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.parent, {
      link,
      beforeLaunch: (newPage) => intercept(newPage, /me\/children/),
    });
    await pressButton(page, t('family:title'));
    await captureScreen(page, `family-${state}`);
  });
}

test('roster with guardians', async ({ demo, openApp }) => {
  const [session] = await listChildrenSessions(demo);
  const page = await openApp(demo.admin, { link: `matspot://sessions/${session?.id}/attendance` });
  await page.getByText('Emma Brandt').waitFor();
  await captureScreen(page, 'roster');
});
