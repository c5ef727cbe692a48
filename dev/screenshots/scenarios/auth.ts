import { logOut } from '../../../mobile/src/api/generated';
import { waitForLoginCode } from '../../testing/api/emails';
import { createUser } from '../../testing/api/users';
import { fillFields, pressButton } from '../../testing/browser/interactions';
import { stallRequests } from '../../testing/browser/network';
import { captureScreen, test } from '../fixtures';

test('sign in and sign up', async ({ openApp, t }) => {
  const page = await openApp();
  await fillFields(page, {
    [t('auth:fields.email')]: 'alex@example.com',
    [t('auth:fields.password')]: 'wrong password',
  });
  await captureScreen(page, 'sign-in');

  await pressButton(page, t('auth:signIn.submit'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await stallRequests(page, /login/);
  await pressButton(page, t('auth:signIn.submit'));
  await captureScreen(page, 'sign-in-pending');

  await pressButton(page, t('auth:signIn.createAccount'));
  await captureScreen(page, 'sign-up');

  await fillFields(page, { [t('auth:fields.password')]: 'short' });
  await pressButton(page, t('auth:signUp.submit'));
  await captureScreen(page, 'sign-up-invalid');

  await pressButton(page, t('ui:back'));
  await captureScreen(page, 'unsaved-changes');
});

test('first sign-in by code', async ({ server, openApp, t }, { project }) => {
  const email = `dana.${project.name}@example.com`;
  const page = await openApp();
  await fillFields(page, { [t('auth:fields.email')]: email });
  await pressButton(page, t('auth:signIn.emailCode'));
  const code = await waitForLoginCode(server, email);
  await captureScreen(page, 'login-code');

  await fillFields(page, { [t('auth:fields.code')]: code === '482913' ? '482914' : '482913' });
  await captureScreen(page, 'login-code-error');

  await fillFields(page, { [t('auth:fields.code')]: code });
  await page.getByRole('heading', { name: t('auth:namePrompt.title') }).waitFor();
  await captureScreen(page, 'name-prompt');
});

test('forgotten password after a revoked token', async ({ server, openApp, t }) => {
  const user = await createUser(server);
  await logOut({ client: user.client });
  const page = await openApp(user);
  await fillFields(page, { [t('auth:fields.email')]: user.email });
  await captureScreen(page, 'signed-out');

  await pressButton(page, t('auth:signIn.forgotPassword'));
  await captureScreen(page, 'forgot-password');

  await pressButton(page, t('auth:code.send'));
  await fillFields(page, { [t('auth:fields.code')]: await waitForLoginCode(server, user.email) });
  await page.getByRole('heading', { name: t('auth:passwordPrompt.title') }).waitFor();
  await captureScreen(page, 'password-prompt');
});

test('unverified email', async ({ server, openApp, t }) => {
  const page = await openApp(await createUser(server, { isEmailVerified: false }));
  await page.getByText(t('settings:email.prompt')).waitFor();
  await captureScreen(page, 'home-confirm-email');

  await pressButton(page, t('settings:email.confirm'));
  await captureScreen(page, 'confirm-email');
});
