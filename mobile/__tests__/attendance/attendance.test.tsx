import { screen } from '@testing-library/react-native';

import {
  createTaughtSession,
  getMarkedStatuses,
  markAttendance,
} from '../../../dev/testing/api/attendance';
import { setServerTime } from '../../../dev/testing/api/clock';
import { addMember } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { getInitials } from '../../src/utils/initials';
import { pressMark, renderAttendance } from '../support/attendance';
import { fillFields, pressButton } from '../support/interactions';
import { setUpIsolatedServer } from '../support/isolatedServer';
import { failRequests, stallRealtimeConnection } from '../support/network';
import { renderApp } from '../support/renderApp';

// Each render of a roster row calls getInitials for its avatar.
jest.mock('../../src/utils/initials', () => ({
  getInitials: jest.fn(jest.requireActual('../../src/utils/initials').getInitials),
}));

const server = setUpIsolatedServer();

describe('Attendance', () => {
  test('saves a mark on tap', async () => {
    const { gym, session } = await renderAttendance(server);

    await pressMark('Dana Silva: Absent');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(await getMarkedStatuses(gym, session.id)).toEqual({ 'Dana Silva': 'absent' });
  });

  test('re-renders only the tapped row', async () => {
    await renderAttendance(server);
    jest.mocked(getInitials).mockClear();

    await pressMark('Dana Silva: Present');
    await screen.findByText('Saved');

    expect(new Set(jest.mocked(getInitials).mock.calls.flat())).toEqual(new Set(['Dana Silva']));
  });

  test('marks only the unmarked members present with one button', async () => {
    const { gym, session } = await renderAttendance(server);
    await pressMark('Dana Silva: Absent');

    await pressButton('Mark 2 present');

    await screen.findByText('2 present');
    await screen.findByText('Saved');
    expect(await getMarkedStatuses(gym, session.id)).toEqual({
      'Alex Kim': 'present',
      'Dana Silva': 'absent',
      'Jonas Weber': 'present',
    });
  });

  test('labels a first class and counts earlier ones', async () => {
    const { gym, trainer, student, link } = await createTaughtSession(server);
    const earlierSession = await createSession(gym, { startsInMinutes: 5 });
    await markAttendance(gym, earlierSession.id, student.id);

    await renderApp({ account: trainer, link });

    expect(await screen.findByText('1 class here')).toBeOnTheScreen();
    expect(screen.getAllByText('First class')).toHaveLength(2);
  });

  test('shows a mark from another phone', async () => {
    const { gym, session, student } = await renderAttendance(server);

    await markAttendance(gym, session.id, student.id);

    const mark = await screen.findByRole('radio', { name: 'Alex Kim: Present', checked: true });
    expect(mark).toBeOnTheScreen();
  });

  test('finds a walk-in without case or accents', async () => {
    const { gym } = await renderAttendance(server);
    await addMember(gym, { display_name: 'João Müller' });
    await pressButton('Add walk-in');

    await fillFields({ 'Search by name': ' MULLER joao' });

    expect(await screen.findByText('João Müller')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark Alex Kim present' })).not.toBeOnTheScreen();
  });

  test('keeps a walk-in who is marked absent until the next visit', async () => {
    await renderAttendance(server);
    await pressButton('Add walk-in');
    await pressButton('Mark Maria Santos present');
    await pressButton('Done');

    await pressMark('Maria Santos: Absent');
    await screen.findByText('Saved');
    expect(screen.getByRole('radio', { name: 'Maria Santos: Absent' })).toBeChecked();

    await pressButton('Back');
    await pressButton(/Take attendance/);
    await screen.findByText('3 not marked');
    expect(screen.queryByText('Maria Santos')).not.toBeOnTheScreen();
  });

  test('is read-only before marking opens', async () => {
    await renderAttendance(server, { start_time: '18:00' });

    expect(screen.getByText('Marking opens on Tue 12 Jan at 17:30.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('shows no counts before marking opens', async () => {
    await renderAttendance(server, { start_time: '18:00' });

    expect(screen.queryByText('3 not marked')).not.toBeOnTheScreen();
  });

  test('is read-only after marking has closed', async () => {
    const { trainer, link } = await createTaughtSession(server, { start_time: '18:00' });
    await setServerTime(server, '2027-01-13T19:01:00Z');

    await renderApp({ account: trainer, link });

    expect(await screen.findByText('Marking closed on Wed 13 Jan at 19:00.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add walk-in' })).not.toBeOnTheScreen();
  });

  test('denies access to a student', async () => {
    const { student, link } = await createTaughtSession(server);
    stallRealtimeConnection();

    await renderApp({ account: student, link });

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });

  test('loads the roster after Try again', async () => {
    const { trainer, link } = await createTaughtSession(server);
    stallRealtimeConnection();
    const restoreRequests = failRequests('/roster');
    await renderApp({ account: trainer, link });
    await screen.findByText("Couldn't load this");

    restoreRequests();
    await pressButton('Try again');

    expect(await screen.findByText('3 not marked')).toBeOnTheScreen();
  });

  test('opens from Session Detail for the instructor', async () => {
    const { trainer, session } = await createTaughtSession(server);
    await renderApp({ account: trainer, link: `matspot://sessions/${session.id}` });

    await pressButton('Attendance');

    expect(await screen.findByText('3 not marked')).toBeOnTheScreen();
  });
});

describe('My Sessions', () => {
  test('groups sessions by phase', async () => {
    const { gym, trainer } = await createTaughtSession(server, { start_time: '14:00' });
    await createSession(gym, { instructor_id: trainer.id, start_time: '18:00' });
    await createSession(gym, { instructor_id: trainer.id, start_time: '21:00' });
    await setServerTime(server, '2027-01-12T18:10:00Z');
    await renderApp({ account: trainer });

    await pressButton('My Sessions');

    for (const name of ['Now', 'Still open for marking', 'Upcoming']) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test("offers an admin without sessions the whole gym's", async () => {
    const { gym } = await createTaughtSession(server);
    await renderApp({ account: gym.admin });
    await pressButton('My Sessions');

    await pressButton('Show the whole gym');

    expect(await screen.findByText('3 booked · Nina Berg')).toBeOnTheScreen();
  });

  test('is not offered to a student', async () => {
    const { student } = await createTaughtSession(server);

    await renderApp({ account: student });

    await screen.findByText('Your training');
    expect(screen.queryByRole('button', { name: 'My Sessions' })).not.toBeOnTheScreen();
  });
});
