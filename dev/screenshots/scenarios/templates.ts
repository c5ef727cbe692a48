import type { Page } from '@playwright/test';

import { createClassTemplate } from '../../testing/api/classTemplates';
import { createGym } from '../../testing/api/gyms';
import { getPickerField, pickDateTime } from '../../testing/browser/forms';
import { failRequests, goOffline, stallRequests } from '../../testing/browser/network';
import { captureScreen, expect, test } from '../fixtures';

const getListLink = (gymId: string) => `matspot://gyms/${gymId}/class-templates`;

/** A browser does not report the system's clock setting, which a phone does. */
function emulateTwelveHourClock(page: Page) {
  return page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { hourCycle: 'h12', ...resolvedOptions.call(this) };
    };
  });
}

test('list and new template', async ({ demo, openApp, t }) => {
  await createClassTemplate(demo.gym, {
    weekday: 1,
    start_time: '12:30',
    title: 'Competition team conditioning and clinch work for all levels',
    instructor_id: null,
    first_date: '2027-02-01',
    last_date: '2027-04-30',
  });
  const page = await openApp(demo.admin, { link: getListLink(demo.gym.id) });
  const addButton = page.getByRole('button', { name: t('templates:list.add') });
  await addButton.waitFor();
  await captureScreen(page, 'list');

  await addButton.click();
  await captureScreen(page, 'new');

  await page.getByRole('button', { name: t('templates:fields.setDates') }).click();
  await pickDateTime(page, t('templates:fields.firstDate'), '2027-02-01', t('ui:done'));
  await page.getByRole('textbox', { name: t('templates:fields.capacity') }).fill('0');
  await page.getByRole('button', { name: t('templates:create.submit') }).click();
  await captureScreen(page, 'new-invalid', { isFullHeight: true });

  await getPickerField(page, t('templates:fields.startTime')).click();
  await captureScreen(page, 'time-picker');
});

test('edit template', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, { link: getListLink(demo.gym.id) });
  await page.getByRole('button', { name: t('templates:list.add') }).waitFor();
  await page
    .getByRole('button', { name: /^18:00/ })
    .first()
    .click();
  await pickDateTime(page, t('templates:fields.startTime'), '18:30', t('ui:done'));
  await expect(page.getByRole('status')).toContainText('18:30');
  await captureScreen(page, 'edit-preview', { isFullHeight: true });

  await page.getByRole('button', { name: t('templates:delete.action'), exact: true }).click();
  await captureScreen(page, 'delete');
  await page.getByRole('button', { name: t('templates:delete.keep') }).click();

  await page.getByRole('button', { name: t('templates:fields.setDates') }).click();
  await pickDateTime(page, t('templates:fields.lastDate'), '2027-01-20', t('ui:done'));
  await page.getByRole('button', { name: t('common:actions.saveChanges') }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'edit-confirmation');
});

test('empty list', async ({ server, openApp, t }) => {
  const gym = await createGym(server);
  const page = await openApp(gym.admin, { link: getListLink(gym.id) });
  await page.getByText(t('templates:list.emptyTitle')).waitFor();
  await captureScreen(page, 'list-empty');
});

test('list with 12-hour times', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, {
    link: getListLink(demo.gym.id),
    beforeLaunch: emulateTwelveHourClock,
  });
  await page.getByRole('button', { name: /^7:00/ }).first().waitFor();
  await captureScreen(page, 'list-12-hour');
});

test('offline list', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, { link: getListLink(demo.gym.id) });
  await page.getByRole('button', { name: t('templates:list.add') }).waitFor();
  await goOffline(page);
  await captureScreen(page, 'list-offline');
});

test('loading list', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, {
    link: getListLink(demo.gym.id),
    beforeLaunch: (page) => stallRequests(page, /class-templates/),
  });
  await page.getByRole('heading', { name: t('templates:list.title') }).waitFor();
  await captureScreen(page, 'list-loading');
});

test('failed list', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, {
    link: getListLink(demo.gym.id),
    beforeLaunch: (page) => failRequests(page, /class-templates/),
  });
  await page.getByText(t('common:queryError.failedTitle')).waitFor();
  await captureScreen(page, 'list-error');
});
