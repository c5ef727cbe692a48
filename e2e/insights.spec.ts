import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createGymWithFullClass, createGymWithInactiveMembers } from '../dev/testing/api/insights';
import { addMember } from '../dev/testing/api/members';
import { openTabRow } from '../dev/testing/browser/interactions';
import { expect, test } from './fixtures';

async function exportFile(page: Page, optionName: string) {
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: optionName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('an owner sees the figures of a class that was full', async ({ server, openApp }) => {
  const page = await openApp((await createGymWithFullClass(server)).admin);

  await openTabRow(page, 'Manage', 'Insights');

  await expect(page.getByLabel('Spots filled: 100%')).toBeVisible();
  await expect(page.getByLabel('No-shows: 50%')).toBeVisible();
  await expect(page.getByText('1 missed a spot')).toBeVisible();
});

test('a tap on the chart shows the visits of that week', async ({ server, openApp }) => {
  const page = await openApp((await createGymWithFullClass(server)).admin);
  await openTabRow(page, 'Manage', 'Insights');
  await expect(page.getByText('This week · 1')).toBeVisible();

  await page.getByRole('slider').click({ position: { x: 40, y: 50 } });

  await expect(page.getByText('2 Nov · 0')).toBeVisible();
});

test('an owner opens a regular who stopped coming', async ({ server, openApp }) => {
  const page = await openApp((await createGymWithInactiveMembers(server, ['Jonas Weber'])).admin);
  await openTabRow(page, 'Manage', 'Insights');

  await page.getByRole('button', { name: 'Jonas Weber 20 days ago' }).click();

  await expect(page.getByRole('button', { name: 'Send an email' })).toBeVisible();
});

test('the attendance export keeps accents', async ({ server, openApp }) => {
  const page = await openApp((await createGymWithFullClass(server)).admin);
  await openTabRow(page, 'Manage', 'Insights');

  const content = await exportFile(page, 'Attendance, last 12 weeks');

  expect(content).toMatch(/^\ufeffDate,Time,/);
  expect(content).toContain('2027-01-12,18:00,Muay Thai,,João Müller,');
});

test('the member export keeps a name that looks like a formula as text', async ({
  server,
  openApp,
}) => {
  const gym = await createGymWithFullClass(server);
  await addMember(gym, { display_name: '=1+1' });
  const page = await openApp(gym.admin);
  await openTabRow(page, 'Manage', 'Insights');

  expect(await exportFile(page, 'Member list')).toContain("\r\n'=1+1,");
});
