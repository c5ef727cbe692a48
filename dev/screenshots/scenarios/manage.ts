import type { Page } from '@playwright/test';
import { createClassTemplate } from '../../testing/api/classTemplates';
import { createGym } from '../../testing/api/gyms';
import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import { captureScreen, expect, test as base } from '../fixtures';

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

for (const [name, interceptRequests] of [
  ['members-loading', stallRequests],
  ['members-error', failRequests],
] as const) {
  test(name, async ({ managePage: page, t }) => {
    await interceptRequests(page, MEMBERS_REQUEST);
    await openRow(page, t('manage:members.title'));
    await captureScreen(page, name);
  });
}
