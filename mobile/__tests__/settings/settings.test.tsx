import { screen, waitFor } from '@testing-library/react-native';

import { waitForLoginCode } from '../../../dev/testing/api/emails';
import { createGym } from '../../../dev/testing/api/gyms';
import { createUser, logIn, type UserOptions } from '../../../dev/testing/api/users';
import { getAccount } from '../../src/api/generated';
import { themes } from '../../src/theme';
import { fillFields, pressButton } from '../support/interactions';
import { failRequests, listRequests, setOnline } from '../support/network';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const NEW_PASSWORD = 'triangle from mount';

async function renderSettings(userOptions?: UserOptions) {
  const account = await createUser(server, userOptions);
  const app = await renderApp({ account, link: 'matspot://settings' });
  await screen.findByRole('heading', { name: 'Settings' });
  return { account, ...app };
}

describe('profile', () => {
  test('shows the new name after it is saved', async () => {
    await renderSettings();

    await pressButton(/Alex Kim/);
    await fillFields({ Name: ' Alexandra Kim ' });
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Alexandra Kim/ })).toBeOnTheScreen();
  });

  test('keeps the typed name when saving fails', async () => {
    await renderSettings();
    await pressButton(/Alex Kim/);
    setOnline(false);

    await fillFields({ Name: 'Alexandra Kim' });
    await pressButton('Save');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alexandra Kim');
  });

  test('uploads nothing when the photo picker is cancelled', async () => {
    const { services } = await renderSettings();
    await pressButton(/Alex Kim/);

    await pressButton('Add photo');

    await waitFor(() => expect(services.imagePicker.pickPhoto).toHaveBeenCalled());
    expect(listRequests('/me/photo')).toEqual([]);
  });
});

describe('email', () => {
  test('changes with the code sent to the new address', async () => {
    const { account } = await renderSettings();
    const newEmail = `new-${account.email}`;

    await pressButton('Email');
    await fillFields({ 'New email': newEmail });
    await pressButton('Send code');
    await fillFields({ '6-digit code': await waitForLoginCode(server, newEmail) });

    expect(await screen.findByText(newEmail)).toBeOnTheScreen();
  });

  test("refuses another account's address", async () => {
    const otherUser = await createUser(server);
    await renderSettings();

    await pressButton('Email');
    await fillFields({ 'New email': otherUser.email });
    await pressButton('Send code');

    expect(await screen.findByText('An account with this email already exists.')).toBeOnTheScreen();
  });

  test('keeps the password when an unverified user confirms from Home', async () => {
    const account = await createUser(server, { isEmailVerified: false });
    const { email, password } = account;
    await renderApp({ account });

    await pressButton('Confirm email');
    await fillFields({ '6-digit code': await waitForLoginCode(server, email) });

    await screen.findByText('Email confirmed');
    expect((await logIn(server, { email, password })).user.is_email_verified).toBe(true);
  });

  test("keeps Home's request to confirm dismissed after a restart", async () => {
    const account = await createUser(server, { isEmailVerified: false });
    const { restartApp } = await renderApp({ account });

    await pressButton('Dismiss');
    await restartApp();

    await screen.findByText('Hi, Alex');
    expect(screen.queryByRole('button', { name: 'Confirm email' })).not.toBeOnTheScreen();
  });

  test('says so when the confirmation code could not be sent', async () => {
    await renderSettings({ isEmailVerified: false });
    setOnline(false);

    await pressButton(/Not confirmed/);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('password', () => {
  test('changes with the current password', async () => {
    const { email, password } = (await renderSettings()).account;

    await pressButton('Password');
    await fillFields({ 'Current password': password, 'New password': NEW_PASSWORD });
    await pressButton('Save password');

    await screen.findByText('Password saved');
    expect(await logIn(server, { email, password: NEW_PASSWORD })).toMatchObject({ email });
  });

  test('reports a wrong current password', async () => {
    await renderSettings();

    await pressButton('Password');
    await fillFields({ 'Current password': 'wrong', 'New password': NEW_PASSWORD });
    await pressButton('Save password');

    expect(await screen.findByText("That's not your current password.")).toBeOnTheScreen();
  });

  async function submitPasswordAfterCode() {
    const { email } = (await renderSettings()).account;
    await pressButton('Password');
    await pressButton('Forgot password?');
    await fillFields({
      '6-digit code': await waitForLoginCode(server, email),
      'New password': NEW_PASSWORD,
    });
    await pressButton('Save password');
  }

  test('changes with a login code instead of the current password', async () => {
    await submitPasswordAfterCode();

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });

  test('asks for a new code when the previous one is too old', async () => {
    failRequests('PUT /me/password', { status: 422, code: 'incorrect_password' });

    await submitPasswordAfterCode();

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  async function selectPreference(rowName: RegExp, optionName: string) {
    const app = await renderSettings();
    await pressButton(rowName);
    await app.user.press(await screen.findByRole('radio', { name: optionName }));
    return app;
  }

  test('applies a new language at once', async () => {
    await selectPreference(/Language/, 'Português (Brasil)');

    expect(await screen.findByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
  });

  test('saves the language for pushes and emails', async () => {
    const { client } = (await selectPreference(/Language/, 'Deutsch')).account;

    await waitFor(async () => expect((await getAccount({ client })).data.language).toBe('de'));
  });

  test('keeps the light appearance after a restart', async () => {
    const { restartApp } = await selectPreference(/Appearance/, 'Light');

    await restartApp();

    expect(await screen.findByText('Hi, Alex')).toHaveStyle({ color: themes.light.colors.text });
  });
});

test('shares the data export as a JSON file', async () => {
  const { account, services } = await renderSettings();

  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'matspot-data.json',
      mimeType: 'application/json',
      content: expect.stringContaining(account.email),
    }),
  );
});

test('credits GeoNames and its licence', async () => {
  await renderSettings();

  await pressButton('About and credits');

  expect(await screen.findByText('GeoNames')).toBeOnTheScreen();
  expect(screen.getByText('CC BY 4.0')).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await screen.findByText('What happens');
    await pressButton('Delete my account');
    await pressButton('Delete permanently');
  }

  test('signs out and disables the account', async () => {
    const { email, password } = (await renderSettings()).account;

    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await expect(logIn(server, { email, password })).rejects.toThrow('invalid_credentials');
  });

  test('shows a failure in the sheet', async () => {
    await renderSettings();
    failRequests('DELETE /me');

    await confirmDeletion();

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  test("is blocked for a gym's only admin, who is offered two choices", async () => {
    const gym = await createGym(server);
    await renderApp({ account: gym.admin, link: 'matspot://settings' });

    await pressButton('Delete my account');

    expect(await screen.findByRole('button', { name: /Name a successor/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Close gym/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
