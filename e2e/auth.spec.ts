import { bookSession } from '../dev/testing/api/bookings';
import { waitForLoginCode } from '../dev/testing/api/emails';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { createSession } from '../dev/testing/api/sessions';
import { createUser } from '../dev/testing/api/users';
import { fillFields, pressButton } from '../dev/testing/browser/interactions';
import { restartOffline, waitUntilStored } from '../dev/testing/browser/network';
import { expect, test } from './fixtures';

const PASSWORD = 'armbar from guard';

test('a new user signs up, confirms the email and stays signed in', async ({ server, openApp }) => {
  const email = 'dana.silva@example.com';
  const page = await openApp();

  await pressButton(page, 'Create an account');
  await fillFields(page, { Name: 'Dana Silva', Email: email, Password: PASSWORD });
  await pressButton(page, 'Sign up');
  await pressButton(page, 'Confirm email');
  await fillFields(page, { '6-digit code': await waitForLoginCode(server, email) });
  await expect(page.getByText('Email confirmed')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Hi, Dana' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm email' })).toBeHidden();
});

test('a first sign-in by code asks for a name', async ({ server, openApp }) => {
  const email = 'noah.lindqvist@example.com';
  const page = await openApp();

  await fillFields(page, { Email: email });
  await pressButton(page, 'Email me a code');
  await fillFields(page, { '6-digit code': await waitForLoginCode(server, email) });
  await fillFields(page, { Name: 'Noah Lindqvist' });
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Hi, Noah' })).toBeVisible();
});

test('a user resets a forgotten password and signs in with it', async ({ server, openApp }) => {
  const { email } = await createUser(server);
  const page = await openApp();
  await fillFields(page, { Email: email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillFields(page, { '6-digit code': await waitForLoginCode(server, email) });
  await fillFields(page, { 'New password': PASSWORD });
  await pressButton(page, 'Save password');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');

  await fillFields(page, { Email: email, Password: PASSWORD });
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Hi, Alex' })).toBeVisible();
});

test('signing out offline removes the profile and the cache', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const member = await addMember(gym);
  const session = await bookSession(member, (await createSession(gym)).id);
  const page = await openApp(member);
  await waitUntilStored(page, session.id);
  await restartOffline(page);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [member.email, gym.name, session.id]) {
    expect(storedText).not.toContain(text);
  }
});
