import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addBookedMember, addWaitlistedMember } from '../../../dev/testing/api/bookings';
import { createGym, getGymTime } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import {
  createSession,
  getSession,
  listSessions,
  type SessionOptions,
} from '../../../dev/testing/api/sessions';
import type { TestUser } from '../../../dev/testing/api/users';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { failRequests, setOnline } from '../support/network';
import { pickDateTime, selectOption } from '../support/pickers';
import { renderApp, waitUntilCached } from '../support/renderApp';
import { renderSessionDetail } from '../support/screens';
import { server } from '../support/server';

async function createGymWithSession(options?: SessionOptions) {
  const gym = await createGym(server);
  const instructor = await addMember(gym, { role: 'trainer', display_name: 'Nina Berg' });
  const session = await createSession(gym, { instructor_id: instructor.id, ...options });
  return { gym, instructor, session };
}

async function chooseInstructor(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await pressButton('Save');
}

describe('staff actions', () => {
  test('are hidden from a trainer who does not teach the session', async () => {
    const { gym, session } = await createGymWithSession();

    const trainer = await addMember(gym, { role: 'trainer' });
    await renderSessionDetail(trainer, session.id);
    await waitUntilCached(trainer.membershipId);

    expect(screen.queryByRole('heading', { name: 'Staff' })).not.toBeOnTheScreen();
  });

  test('do not let the instructor edit or cancel the session', async () => {
    const { instructor, session } = await createGymWithSession();

    await renderSessionDetail(instructor, session.id);

    expect(await screen.findByText("Who's coming")).toBeOnTheScreen();
    expect(screen.queryByText('Edit class')).not.toBeOnTheScreen();
    expect(screen.queryByText('Cancel class')).not.toBeOnTheScreen();
  });
});

describe('a new session', () => {
  async function renderNewSessionForm() {
    const gym = await createGym(server);
    await renderApp({ account: gym.admin, link: 'matspot://schedule' });
    await pressButton('Add a single class');
    await selectOption('Discipline', 'Boxing');
    return gym;
  }

  test('is saved at the chosen wall-clock time and opened', async () => {
    const gym = await renderNewSessionForm();
    const { date } = await getGymTime(gym, { days: 3 });

    await pickDateTime('Date', date);
    await pickDateTime('Starts', '09:15');
    await pressButton('Add to schedule');

    expect(await screen.findByRole('heading', { name: 'Boxing' })).toBeOnTheScreen();
    expect(await listSessions(gym)).toMatchObject([
      { starts_at: expect.stringContaining(`${date}T09:15`) },
    ]);
  });

  test('is refused at a time that has passed', async () => {
    await renderNewSessionForm();

    await pickDateTime('Starts', '07:00');
    await pressButton('Add to schedule');

    expect(await screen.findByText('Choose a time in the future')).toBeOnTheScreen();
  });
});

describe('editing a session', () => {
  test('shows the new room on Session Detail', async () => {
    const { gym, session } = await createGymWithSession();
    await renderSessionDetail(gym.admin, session.id);

    await pressButton(/Edit class/);
    await fillFields({ 'Room (optional)': ' Ring room ' });
    await pressButton('Save changes');

    expect(await screen.findByText('Ring room')).toBeOnTheScreen();
  });

  test('refuses fewer spots than are booked', async () => {
    const { gym, session } = await createGymWithSession();
    await addBookedMember(gym, session.id);
    await addBookedMember(gym, session.id);
    await renderSessionDetail(gym.admin, session.id);

    await pressButton(/Edit class/);
    await fillFields({ Spots: '1' });
    await pressButton('Save changes');

    expect(await screen.findByText('More spots than that are already taken.')).toBeOnTheScreen();
  });
});

describe('cancelling a session', () => {
  test('shows the reason and removes the staff actions', async () => {
    const { gym, session } = await createGymWithSession();
    await renderSessionDetail(gym.admin, session.id);

    await pressButton(/Cancel class/);
    await fillFields({ 'Reason (optional)': 'Nina is ill' });
    await pressButton('Cancel the class');

    expect(await screen.findByText('The gym cancelled this class: Nina is ill')).toBeOnTheScreen();
    expect(screen.queryByText('Edit class')).not.toBeOnTheScreen();
  });

  test('keeps the reason while offline', async () => {
    const { gym, session } = await createGymWithSession();
    await renderSessionDetail(gym.admin, session.id);
    await pressButton(/Cancel class/);
    await fillFields({ 'Reason (optional)': 'Nina is ill' });

    setOnline(false);
    await pressButton('Cancel the class');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Nina is ill')).toBeOnTheScreen();
  });
});

describe('choosing an instructor', () => {
  test('lets the instructor hand the session to another trainer', async () => {
    const { gym, instructor, session } = await createGymWithSession();
    const substitute = await addMember(gym, { role: 'trainer', display_name: 'Omar Said' });
    await renderSessionDetail(instructor, session.id);

    await pressButton(/Choose a substitute/);
    await chooseInstructor('Omar Said');

    expect(await screen.findByText('Omar Said now teaches this class')).toBeOnTheScreen();
    expect((await getSession(gym.admin, session.id)).instructor_id).toBe(substitute.id);
  });

  test('explains that a gym with one instructor has no substitute', async () => {
    const gym = await createGym(server);
    await renderSessionDetail(gym.admin, (await createSession(gym)).id);

    await pressButton(/Choose a substitute/);

    expect(await screen.findByText(/The gym has no other trainer/)).toBeOnTheScreen();
  });

  test('clears a session that Manage flags as having none', async () => {
    const { gym } = await createGymWithSession({ instructor_id: null });
    await renderApp({ account: gym.admin });

    await openTab('Manage');
    await pressButton(/Classes without an instructor/);
    await pressButton(/Muay Thai/);
    await chooseInstructor('Nina Berg');

    expect(await screen.findByText('Every class is covered')).toBeOnTheScreen();
  });
});

describe('the booked list', () => {
  async function createFullSession() {
    const { gym, instructor, session } = await createGymWithSession({ capacity: 1 });
    await addBookedMember(gym, session.id, { display_name: 'Dana Silva' });
    await addWaitlistedMember(gym, session.id, { display_name: 'Jonas Weber' });
    return { gym, instructor, session };
  }

  async function renderBookedList(account: TestUser, sessionId: string) {
    await renderSessionDetail(account, sessionId);
    await pressButton(/Who's coming/);
  }

  test('is read-only for the instructor', async () => {
    const { instructor, session } = await createFullSession();

    await renderBookedList(instructor, session.id);

    expect(await screen.findByText('Dana Silva')).toBeOnTheScreen();
    expect(screen.getByText('Waitlist #1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove/ })).not.toBeOnTheScreen();
  });

  test('shows the promotion after an admin removes a booked member', async () => {
    const { gym, session } = await createFullSession();
    await renderBookedList(gym.admin, session.id);

    await pressButton('Remove Dana Silva');
    await screen.findByText('Their spot goes to Jonas Weber, and both are notified.');
    await pressButton('Remove from class');

    await waitFor(() => expect(screen.queryByText('Dana Silva')).not.toBeOnTheScreen());
    expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
    expect(screen.queryByText('Waitlist #1')).not.toBeOnTheScreen();
  });

  test('does not say that a waitlisted member loses a spot', async () => {
    const { gym, session } = await createFullSession();
    await renderBookedList(gym.admin, session.id);

    await pressButton('Remove Jonas Weber');

    expect(
      await screen.findByText('They are taken off the waitlist and notified.'),
    ).toBeOnTheScreen();
  });

  test('shows a booking that is made while it is open', async () => {
    const { gym, session } = await createGymWithSession();
    await renderBookedList(gym.admin, session.id);
    await screen.findByText('No bookings');

    await addBookedMember(gym, session.id, { display_name: 'Dana Silva' });

    expect(await screen.findByText('Dana Silva')).toBeOnTheScreen();
  });

  test('lets an admin search for a member and book them', async () => {
    const { gym, session } = await createGymWithSession();
    const member = await addMember(gym, { display_name: 'João Müller' });
    await renderBookedList(gym.admin, session.id);

    await pressButton('Book a member');
    await screen.findByRole('button', { name: 'Book Nina Berg' });
    await fillFields({ 'Search members': ' joao' });
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Book Nina Berg' })).not.toBeOnTheScreen(),
    );
    await pressButton('Book João Müller');

    expect(await screen.findByText('João Müller is booked')).toBeOnTheScreen();
    expect((await getSession(member, session.id)).my_booking?.state).toBe('booked');
  });

  test('says why a member could not be booked', async () => {
    const { gym, session } = await createGymWithSession();
    failRequests('/member-bookings', { status: 409, code: 'full' });
    await renderBookedList(gym.admin, session.id);

    await pressButton('Book a member');
    await pressButton('Book Nina Berg');

    expect(await screen.findByText('The last spot was just taken.')).toBeOnTheScreen();
  });
});
