import { createGym } from '../../testing/api/gyms';
import { addMember, createJoinRequest, joinGym } from '../../testing/api/members';
import { createUser } from '../../testing/api/users';
import { captureScreen, expect, test } from '../fixtures';

test('without a gym', async ({ demo, server, openApp, t }) => {
  const visitor = await createUser(server);
  await createJoinRequest(visitor, demo.gym);
  const page = await openApp(visitor);
  await expect(page.getByText(t('gyms:pending.status'))).toBeAttached();
  await captureScreen(page, 'home-no-gym');

  await page.getByRole('button', { name: t('gyms:pending.status') }).click();
  await captureScreen(page, 'withdraw-request');

  await page.getByRole('button', { name: t('gyms:withdraw.cancel') }).click();
  await page.getByRole('button', { name: t('gyms:join.title') }).click();
  await captureScreen(page, 'join');

  await page.getByLabel(t('gyms:join.codeLabel')).fill('K7PM-42QX');
  await page.getByRole('button', { name: t('gyms:join.submit') }).click();
  await captureScreen(page, 'join-refused');
});

test('invitation page', async ({ openApp, appearance }) => {
  const page = await openApp(undefined, { colorScheme: appearance });
  await page.goto('/join/K7PM42QX');
  await captureScreen(page, 'invitation-page');
});

test('set up a gym', async ({ server, openApp, t }) => {
  const page = await openApp(await createUser(server));
  await page.getByRole('button', { name: t('gyms:noGym.ownerAction') }).click();
  await captureScreen(page, 'create');

  await page.getByLabel(t('gyms:form.name')).fill('Isar Fight Club');
  await page.getByRole('button', { name: t('gyms:create.submit') }).click();
  await captureScreen(page, 'create-errors');
});

test('my gyms', async ({ demo, server, openApp, t }) => {
  const ownGym = await createGym(server, {
    name: 'Kampfsportgemeinschaft Friedrichshain-Kreuzberg von 1998 e.V.',
  });
  await addMember(ownGym, { display_name: 'Nina Berg', role: 'trainer' });
  await joinGym(ownGym.admin, demo.gym);
  const page = await openApp(ownGym.admin, { link: 'matspot://settings' });
  await page.getByRole('button', { name: t('gyms:myGyms.title') }).click();
  await captureScreen(page, 'my-gyms');

  await page
    .getByRole('button', { name: t('gyms:leave.actionLabel', { gym: demo.gym.name }) })
    .click();
  await captureScreen(page, 'leave');

  await page.getByRole('button', { name: t('gyms:leave.cancel') }).click();
  await page
    .getByRole('button', { name: t('gyms:leave.actionLabel', { gym: ownGym.name }) })
    .click();
  await captureScreen(page, 'last-admin');

  await page.getByRole('button', { name: t('gyms:close.action') }).click();
  await captureScreen(page, 'close-gym');

  await page.getByRole('button', { name: t('gyms:close.cancel') }).click();
  await page.getByRole('button', { name: t('gyms:successor.title') }).click();
  await captureScreen(page, 'successor');
});
