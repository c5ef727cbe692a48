import type { Page } from '@playwright/test';
import { createClassTemplate } from '../../testing/api/classTemplates';
import { createGym } from '../../testing/api/gyms';
import { goOffline } from '../../testing/browser/network';
import { captureScreen, expect, test as base } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

const MEMBERS_REQUEST = /^GET \/gyms\/.+\/members$/;

const test = base.extend<{ managePage: Page }>({
  managePage: async ({ demo, openApp, t }, provide) => {
    const page = await openApp(demo.admin);
    await page.getByRole('tab', { name: t('tabs.Manage') }).click();
    await provide(page);
  },
});

function openRow(page: Page, title: string) {
  return page.getByRole('button').getByText(title, { exact: true }).click();
}

test('manage', async ({ managePage: page }) => {
  await captureScreen(page, 'manage', { isFullHeight: true });

  await goOffline(page);
  await captureScreen(page, 'manage-offline');
});

test('new gym', async ({ server, openApp, t }) => {
  const gym = await createGym(server);
  await createClassTemplate(gym);
  const page = await openApp(gym.admin);
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await captureScreen(page, 'checklist');

  await openRow(page, t('manage:checklist.listing.title'));
  await captureScreen(page, 'checklist-listing');

  await page.getByRole('button', { name: t('ui:cancel') }).click();
  await openRow(page, t('manage:requests.title'));
  await captureScreen(page, 'requests-empty');

  await page.getByRole('button', { name: t('manage:members.invite') }).click();
  await captureScreen(page, 'codes-empty');
});

test('gym profile', async ({ managePage: page, t }) => {
  await openRow(page, t('manage:profile.listed'));
  await captureScreen(page, 'profile', { isFullHeight: true });

  await page.getByRole('button', { name: t('gyms:form.addDiscipline') }).click();
  await captureScreen(page, 'profile-discipline');
});

test('join requests', async ({ managePage: page, t }) => {
  await openRow(page, t('manage:requests.title'));
  await captureScreen(page, 'requests');
});

test('invitation codes', async ({ managePage: page, t }) => {
  await openRow(page, t('manage:codes.title'));
  await captureScreen(page, 'codes');

  await page
    .getByRole('button', { name: t('manage:codes.revokeLabel', { code: 'MATS-2345' }) })
    .click();
  await captureScreen(page, 'codes-revoke');

  await page.getByRole('button', { name: t('ui:cancel') }).click();
  await page.getByRole('button', { name: t('manage:codes.new') }).click();
  await captureScreen(page, 'codes-new');
});

test('members', async ({ managePage: page, demo, t }) => {
  await openRow(page, t('manage:members.title'));
  await captureScreen(page, 'members');

  await page.getByRole('searchbox').fill('Xaver');
  await expect(page.getByText(t('manage:members.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'members-no-match');

  await page.getByRole('searchbox').fill(demo.student.email);
  await openRow(page, demo.student.email);
  await captureScreen(page, 'member', { isFullHeight: true });

  await page.getByRole('radio', { name: t('gyms:roles.admin') }).click();
  await captureScreen(page, 'member-role');

  await page.getByRole('button', { name: t('ui:cancel') }).click();
  await page.getByRole('button', { name: t('manage:remove.action') }).click();
  await captureScreen(page, 'member-remove');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  for (const [list, requestPattern] of [
    ['members', MEMBERS_REQUEST],
    ['requests', MEMBERS_REQUEST],
    ['codes', /\/invite-codes$/],
  ] as const) {
    test(`${list} ${state}`, async ({ managePage: page, t }) => {
      await interceptRequests(page, requestPattern);
      await openRow(page, t(`manage:${list}.title`));
      await captureScreen(page, `${list}-${state}`);
    });
  }

  test(`member ${state}`, async ({ managePage: page, demo, t }) => {
    await interceptRequests(page, /^GET \/memberships\//);
    await openRow(page, t('manage:members.title'));
    await openRow(page, demo.student.email);
    await captureScreen(page, `member-${state}`);
  });
}
