import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  addBookedMember,
  bookSession,
  cancelBooking,
  joinWaitlist,
} from '../../../dev/testing/api/bookings';
import { waitForLoginCode } from '../../../dev/testing/api/emails';
import { addChild, addFamily } from '../../../dev/testing/api/family';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember, createInviteCode } from '../../../dev/testing/api/members';
import { createSession, getSession } from '../../../dev/testing/api/sessions';
import { createUser, type TestUser } from '../../../dev/testing/api/users';
import { MAX_CHILD_COUNT } from '../../src/api/family';
import { deleteChildProfile, listMyMemberships } from '../../src/api/generated';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { failRequests, setOnline } from '../support/network';
import { renderApp, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

async function createFamilyWithSession({ capacity = 10 } = {}) {
  const gym = await createGym(server);
  const session = await createSession(gym, { capacity });
  return { gym, session, ...(await addFamily(gym)) };
}

async function renderFamilyScreen(account: TestUser) {
  await renderApp({ account, link: 'matspot://settings' });
  await pressButton('Family');
}

async function switchProfile(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('Family', () => {
  test('lists a child after it is added', async () => {
    await renderFamilyScreen(await createUser(server));

    await pressButton('Add a child');
    await fillFields({ Name: 'Emma Kim' });
    await pressButton('Create profile');
    await screen.findByRole('heading', { name: 'Emma Kim' });
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Emma Kim/ })).toBeOnTheScreen();
  });

  test('continues to the form after an unverified user confirms the email', async () => {
    const account = await createUser(server, { isEmailVerified: false });
    await renderFamilyScreen(account);

    await pressButton('Add a child');
    await fillFields({ '6-digit code': await waitForLoginCode(server, account.email) });

    expect(await screen.findByRole('button', { name: 'Create profile' })).toBeOnTheScreen();
  });

  test('names the limit instead of offering an eleventh child', async () => {
    const account = await createUser(server);
    for (let index = 0; index < MAX_CHILD_COUNT; index += 1) await addChild(account, `C${index}`);

    await renderFamilyScreen(account);

    expect(await screen.findByText('You can add at most 10 children.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a child' })).not.toBeOnTheScreen();
  });

  test('offers "Try again" when the list fails to load', async () => {
    failRequests('GET /me/children');

    await renderFamilyScreen(await createUser(server));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('renames a child', async () => {
    await renderFamilyScreen((await createFamilyWithSession()).guardian);
    await pressButton(/Emma Brandt/);

    await pressButton('Change name');
    await fillFields({ Name: 'Emmy Brandt' });
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Emmy Brandt' })).toBeOnTheScreen();
  });

  test('removes a deleted child from the list', async () => {
    await renderFamilyScreen((await createFamilyWithSession()).guardian);
    await pressButton(/Emma Brandt/);

    await pressButton('Delete profile');
    await pressButton('Delete permanently');

    await screen.findByText('Theo Brandt');
    await waitFor(() => expect(screen.queryByText('Emma Brandt')).not.toBeOnTheScreen());
  });

  test('joins a gym as the child and not as the guardian', async () => {
    const { code } = await createInviteCode(await createGym(server));
    const guardian = await createUser(server);
    const child = await addChild(guardian, 'Emma Kim');
    await renderFamilyScreen(guardian);
    await pressButton(/Emma Kim/);

    await pressButton('Join with code');
    await fillFields({ 'Invitation code': code });
    await pressButton('Join gym');

    await screen.findByRole('radio', { name: 'Emma Kim', checked: true });
    expect((await listMyMemberships({ client: child.client })).data.items).toHaveLength(1);
    expect((await listMyMemberships({ client: guardian.client })).data.items).toEqual([]);
  });
});

describe('profile switcher', () => {
  test('is absent for a user without children', async () => {
    await renderApp({ account: await addMember(await createGym(server)) });

    await waitUntilCached('childProfiles');

    expect(screen.queryByRole('radio', { name: 'Alex Kim' })).not.toBeOnTheScreen();
  });

  test("does not show one child's booking for the other", async () => {
    const { guardian, emma, session } = await createFamilyWithSession();
    await bookSession(emma, session.id);
    await renderApp({ account: guardian });
    await switchProfile('Emma Brandt');
    await screen.findByText('Booked');

    await switchProfile('Theo Brandt');

    expect(screen.queryByText('Booked')).not.toBeOnTheScreen();
  });

  test('makes Schedule name and book the selected child', async () => {
    const { guardian, theo, session } = await createFamilyWithSession();
    await renderApp({ account: guardian });
    await switchProfile('Theo Brandt');
    await openTab('Schedule');

    await pressButton('Book');

    await screen.findByText('Booked');
    expect(screen.getByText('Booking for Theo Brandt')).toBeOnTheScreen();
    expect((await getSession(theo, session.id)).my_booking?.state).toBe('booked');
  });

  test('keeps the selected child after an offline restart', async () => {
    const { guardian, emma } = await createFamilyWithSession();
    const { restartApp } = await renderApp({ account: guardian });
    await switchProfile('Emma Brandt');
    await waitUntilCached(emma.membershipId);

    setOnline(false);
    await restartApp();

    expect(await screen.findByRole('radio', { name: 'Emma Brandt' })).toBeChecked();
  });

  test('returns to the guardian when the acting child is deleted on another phone', async () => {
    const { guardian, emma } = await createFamilyWithSession();
    await renderApp({ account: guardian });
    await switchProfile('Emma Brandt');

    await deleteChildProfile({ client: guardian.client, path: { id: emma.id } });

    await waitFor(() => expect(screen.getByRole('radio', { name: 'Julia Brandt' })).toBeChecked());
  });
});

describe('Session Detail', () => {
  type FamilyFixture = Awaited<ReturnType<typeof createFamilyWithSession>>;

  function renderAsEmma({ guardian, emma, session }: FamilyFixture) {
    const link = `matspot://sessions/${session.id}?profile_id=${emma.id}`;
    return renderApp({ account: guardian, link });
  }

  test('books a sibling without switching profile', async () => {
    const fixture = await createFamilyWithSession();
    await renderAsEmma(fixture);

    await pressButton('Theo Brandt: Book');

    await screen.findByText('Booked');
    expect(screen.getByText('Booking for Emma Brandt')).toBeOnTheScreen();
    expect((await getSession(fixture.theo, fixture.session.id)).my_booking?.state).toBe('booked');
  });

  test('omits a family member who does not belong to the gym', async () => {
    await renderAsEmma(await createFamilyWithSession());

    await screen.findByRole('button', { name: 'Theo Brandt: Book' });

    expect(screen.queryByText('Julia Brandt')).not.toBeOnTheScreen();
  });

  test('names the child in the cancel sheet', async () => {
    const fixture = await createFamilyWithSession();
    await bookSession(fixture.theo, fixture.session.id);
    await renderAsEmma(fixture);

    await pressButton('Theo Brandt: Cancel booking');

    expect(await screen.findByText('Cancel the booking for Theo Brandt?')).toBeOnTheScreen();
  });

  test("shows a failed booking in the sibling's row", async () => {
    await renderAsEmma(await createFamilyWithSession());
    failRequests(/POST .*bookings/);

    await pressButton('Theo Brandt: Book');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});

test("a child's promotion banner names the child and opens the class as that child", async () => {
  const { gym, guardian, theo, session } = await createFamilyWithSession({ capacity: 1 });
  const bookedMember = await addBookedMember(gym, session.id);
  await joinWaitlist(theo, session.id);
  await renderApp({ account: guardian });

  await cancelBooking(bookedMember, session.id);
  const banner = await screen.findByRole('button', { name: /A spot opened/ });
  expect(banner).toHaveTextContent(/Theo Brandt.*A spot opened/s);
  await pressButton(/A spot opened/);

  expect(await screen.findByText('Booking for Theo Brandt')).toBeOnTheScreen();
});

test("the roster shows a child's guardian", async () => {
  const { gym, emma, session } = await createFamilyWithSession();
  await bookSession(emma, session.id);

  await renderApp({ account: gym.admin, link: `matspot://sessions/${session.id}/attendance` });

  expect(await screen.findByText('Guardian: Julia Brandt')).toBeOnTheScreen();
});
