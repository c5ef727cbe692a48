import { openLink } from '../../testing/browser/app';
import { pressButton } from '../../testing/browser/interactions';
import { goOffline } from '../../testing/browser/network';
import { captureScreen, test } from '../fixtures';

const link = 'matspot://settings';

test('settings of a student', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link });
  await page.getByRole('heading', { name: t('settings:title') }).waitFor();
  await captureScreen(page, 'settings', { isFullHeight: true });

  const rowTitlesByScreen = {
    'edit-profile': demo.student.user.display_name,
    'change-email': t('settings:email.title'),
    'change-password': t('settings:password.title'),
    about: t('settings:about.title'),
    'delete-account': t('settings:deletion.title'),
  };
  for (const [screenName, rowTitle] of Object.entries(rowTitlesByScreen)) {
    await pressButton(page, new RegExp(`^${rowTitle}`));
    await captureScreen(page, screenName);
    await pressButton(page, t('ui:back'));
  }

  await pressButton(page, new RegExp(t('settings:language.title')));
  await captureScreen(page, 'language');
});

test('password change by code', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.visitor, { link });
  await pressButton(page, t('settings:password.title'));
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await captureScreen(page, 'change-password-code');
});

test('failed deletion', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.visitor, { link });
  await pressButton(page, t('settings:deletion.title'));
  await page.getByRole('heading', { name: t('settings:deletion.effectsTitle') }).waitFor();
  await goOffline(page);
  await pressButton(page, t('settings:deletion.title'));
  await pressButton(page, t('settings:deletion.confirm'));
  await captureScreen(page, 'delete-account-offline');
});

test('deletion by the only admin', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin, { link });
  await pressButton(page, t('settings:deletion.title'));
  await captureScreen(page, 'delete-account-last-admin');
});

test('sign-out with an unsent mark', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.trainer);
  await pressButton(page, new RegExp(t('attendance:teaching.takeAttendance'), 'i'));
  const markButton = page.getByRole('radio').first();
  await markButton.waitFor();
  await goOffline(page);
  await markButton.click();
  await openLink(page, link);
  await pressButton(page, t('settings:signOut.action'));
  await captureScreen(page, 'sign-out-warning');
});

test('appearance', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.visitor, { link });
  await pressButton(page, new RegExp(t('settings:appearance.title')));
  await captureScreen(page, 'appearance');
});
