import { readFile } from 'node:fs/promises';

import { createGym } from '../dev/testing/api/gyms';
import { createUser, logIn } from '../dev/testing/api/users';
import { fillFields, pickPhoto, pressButton } from '../dev/testing/browser/interactions';
import { expect, test } from './fixtures';

const link = 'matspot://settings';

test('a user adds a photo and removes it', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), { link });
  const photo = page.locator('img').filter({ visible: true });
  await pressButton(page, /Alex Kim/);

  await pickPhoto(page, 'Add photo');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);

  await pressButton(page, 'Remove photo');
  await expect(photo).toBeHidden();
});

test('the chosen language persists after a restart', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), { link });

  await pressButton(page, /Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Kursplan' })).toBeVisible();
});

test('the export is a JSON file with the account', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user, { link });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /Export my data/),
  ]);

  const exportedData = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(JSON.stringify(exportedData)).toContain(user.email);
});

test('the only admin closes the gym and then deletes the account', async ({ server, openApp }) => {
  const { admin, name: gymName } = await createGym(server);
  const page = await openApp(admin, { link });
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'Close gym');
  await fillFields(page, { "Type the gym's name to confirm": gymName });
  await pressButton(page, 'Close gym for good');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const credentials = { email: admin.email, password: admin.password };
  await expect(logIn(server, credentials)).rejects.toThrow('invalid_credentials');
});
