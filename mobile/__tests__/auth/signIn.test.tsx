import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { waitForLoginCode } from '../../../dev/testing/api/emails';
import { createUser, logIn } from '../../../dev/testing/api/users';
import { device } from '../support/device';
import { fillFields, pressButton, signIn } from '../support/interactions';
import { delayRequests, listRequests, setOnline, timeOutRequests } from '../support/network';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const PASSWORD = 'armbar from guard';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email: string) {
  await fillFields({ Email: email });
  await pressButton('Email me a code');
  return waitForLoginCode(server, email);
}

describe('password sign-in', () => {
  test('opens Home for an email typed with capitals and spaces', async () => {
    const { email, password } = await createUser(server);
    await renderApp();

    await signIn({ email: ` ${email.toUpperCase()} `, password });

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });

  test('shows a wrong password inline and keeps the email', async () => {
    const { email } = await createUser(server);
    await renderApp();

    await signIn({ email, password: 'wrong password' });

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('rejects a malformed email without a request', async () => {
    await renderApp();

    await signIn({ email: 'alex@', password: PASSWORD });

    expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(listRequests()).toEqual([]);
  });

  test('shows "You\'re offline" without a connection', async () => {
    await renderApp();
    setOnline(false);

    await signIn({ email: createEmail(), password: PASSWORD });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test('shows a timeout inline', async () => {
    await renderApp();
    timeOutRequests('POST /auth/login');

    await signIn({ email: createEmail(), password: PASSWORD });

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  });

  test('ignores a second press while the request is pending', async () => {
    const { user } = await renderApp();
    delayRequests('POST /auth/login');
    await signIn({ email: createEmail(), password: PASSWORD });

    await user.press(await screen.findByRole('button', { name: 'Sign in', busy: true }));

    expect(listRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('sign-up', () => {
  async function submitSignUp(email: string, password: string) {
    await renderApp();
    await pressButton('Create an account');
    await fillFields({ Name: 'Dana Silva', Email: email, Password: password });
    await pressButton('Sign up');
  }

  test('opens Home', async () => {
    await submitSignUp(createEmail(), PASSWORD);

    expect(await screen.findByText('Hi, Dana')).toBeOnTheScreen();
  });

  test('reports an email that already has an account', async () => {
    const { email } = await createUser(server);

    await submitSignUp(email, PASSWORD);

    expect(await screen.findByText('An account with this email already exists.')).toBeOnTheScreen();
  });

  test('names the minimum length of a password', async () => {
    await submitSignUp(createEmail(), 'short');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  test("shows the server's error for a password over 72 bytes under that field", async () => {
    await submitSignUp(createEmail(), 'ü'.repeat(40));

    expect(await screen.findByHintText('This is too long')).toHaveAccessibleName('Password');
  });

  test("saves the phone's language", async () => {
    const email = createEmail();
    device.languageTag = 'de-AT';
    await renderApp();

    await pressButton('Konto erstellen');
    await fillFields({ Name: 'Dana Silva', 'E-Mail': email, Passwort: PASSWORD });
    await pressButton('Registrieren');

    await screen.findByRole('tab', { name: 'Start' });
    expect((await logIn(server, { email, password: PASSWORD })).user.language).toBe('de');
  });

  test('keeps typed input when the user declines to discard it', async () => {
    await renderApp();
    await pressButton('Create an account');
    await fillFields({ Name: 'Dana Silva' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dana Silva');
  });

  test('returns to Sign in after the user discards typed input', async () => {
    await renderApp();
    await pressButton('Create an account');
    await fillFields({ Name: 'Dana Silva' });

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('code sign-in', () => {
  test('accepts a code pasted with a space', async () => {
    const { email } = await createUser(server);
    await renderApp();
    const code = await requestCode(email);

    await fillFields({ '6-digit code': `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });

  test('reports a wrong code', async () => {
    await renderApp();
    const code = await requestCode(createEmail());

    await fillFields({ '6-digit code': code === '000000' ? '111111' : '000000' });

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('accepts a resent code', async () => {
    const { email } = await createUser(server);
    await renderApp();
    await requestCode(email);

    await pressButton('Send a new code');
    await fillFields({ '6-digit code': await waitForLoginCode(server, email) });

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });

  test('asks a new user for a name', async () => {
    await renderApp();
    await fillFields({ '6-digit code': await requestCode(createEmail()) });

    await fillFields({ Name: 'Dana Silva' });
    await pressButton('Continue');

    expect(await screen.findByText('Hi, Dana')).toBeOnTheScreen();
  });

  test('offers a new password after it clears that of an unverified account', async () => {
    const { email } = await createUser(server, { isEmailVerified: false });
    await renderApp();

    await fillFields({ '6-digit code': await requestCode(email) });

    expect(await screen.findByText(/we removed the old password/)).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  async function enterResetCode() {
    const { email } = await createUser(server);
    await renderApp();
    await fillFields({ Email: email });
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillFields({ '6-digit code': await waitForLoginCode(server, email) });
    return email;
  }

  test('saves a new password after the code', async () => {
    const email = await enterResetCode();

    await fillFields({ 'New password': PASSWORD });
    await pressButton('Save password');

    await screen.findByText('Hi, Alex');
    await expect(logIn(server, { email, password: PASSWORD })).resolves.toMatchObject({ email });
  });

  test('opens Home when the user skips the new password', async () => {
    await enterResetCode();

    await pressButton('Not now');

    expect(await screen.findByText('Hi, Alex')).toBeOnTheScreen();
  });
});
