import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createTaughtSession,
  getMarkedStatuses,
  markAttendance,
} from '../../../dev/testing/api/attendance';
import { addBookedMember } from '../../../dev/testing/api/bookings';
import { setServerTime } from '../../../dev/testing/api/clock';
import { removeMember } from '../../../dev/testing/api/members';
import { cancelSession } from '../../../dev/testing/api/sessions';
import type { TestUser } from '../../../dev/testing/api/users';
import { logOut } from '../../src/api/generated';
import { getBackoffDelayMs } from '../../src/utils/backoff';
import { pressMark, renderAttendance } from '../support/attendance';
import { pressButton, signIn } from '../support/interactions';
import { setUpIsolatedServer } from '../support/isolatedServer';
import {
  delayRequests,
  dropResponses,
  failRequests,
  listRequests,
  setOnline,
} from '../support/network';
import { renderApp, setAppState, waitUntilCached } from '../support/renderApp';

jest.mock('../../src/utils/backoff');

const MARK_REQUEST = /^POST .*\/attendance$/;
const ONE_MARK_QUEUED = 'Will sync · 1 mark kept on this phone';
const server = setUpIsolatedServer();

// A delay beyond the test timeout proves that a replay was caused by the trigger under test.
beforeEach(() => jest.mocked(getBackoffDelayMs).mockReturnValue(3_600_000));

async function renderWithThreeOfflineMarks() {
  const context = await renderAttendance(server);
  setOnline(false);
  await pressButton('Mark 3 present');
  await screen.findByText('Will sync · 3 marks kept on this phone');
  return context;
}

async function restartWithRevokedToken(trainer: TestUser, restartApp: () => Promise<void>) {
  await logOut({ client: trainer.client });
  await restartApp();
  setOnline(true);
}

async function signInAsStaff(account: TestUser) {
  await signIn(account);
  await screen.findByText('Teaching');
}

test('says "Saved" only after the server has confirmed', async () => {
  await renderAttendance(server);
  const releaseRequests = delayRequests(MARK_REQUEST);

  await pressMark('Alex Kim: Present');
  expect(screen.getByText(/^Will sync/)).toBeOnTheScreen();

  releaseRequests();
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('replays offline marks on reconnect', async () => {
  const { gym, session } = await renderWithThreeOfflineMarks();

  setOnline(true);

  await screen.findByText('Saved');
  expect(Object.keys(await getMarkedStatuses(gym, session.id))).toHaveLength(3);
});

test('replays a mark whose response was lost on foreground', async () => {
  await renderAttendance(server);
  const restoreResponses = dropResponses(MARK_REQUEST);
  await pressMark('Alex Kim: Present');
  setAppState('background');
  await screen.findByText(ONE_MARK_QUEUED);

  restoreResponses();
  setAppState('active');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('retries by itself after a server error', async () => {
  jest.mocked(getBackoffDelayMs).mockReturnValue(50);
  await renderAttendance(server);
  const restoreRequests = failRequests(MARK_REQUEST);
  await pressMark('Alex Kim: Present');
  await screen.findByText(ONE_MARK_QUEUED);

  restoreRequests();

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a refetch does not hide a pending mark', async () => {
  const { gym, session } = await renderAttendance(server);
  failRequests(MARK_REQUEST);
  await pressMark('Alex Kim: Present');

  await addBookedMember(gym, session.id, { display_name: 'Aaron Abbey' });

  await screen.findByText('Aaron Abbey');
  expect(screen.getByRole('radio', { name: 'Alex Kim: Present' })).toBeChecked();
});

test("an admin's later mark wins over an offline mark, and the queue empties", async () => {
  const { gym, session, student } = await renderAttendance(server);
  setOnline(false);
  await pressMark('Alex Kim: Absent');
  await setServerTime(server, session.starts_at);
  await markAttendance(gym, session.id, student.id, 'present');

  setOnline(true);

  expect(await screen.findByText('1 present')).toBeOnTheScreen();
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('marks survive a restart and an expired token', async () => {
  const { gym, session, trainer, restartApp } = await renderWithThreeOfflineMarks();
  await restartWithRevokedToken(trainer, restartApp);
  await screen.findByLabelText('Email');
  const releaseRequests = delayRequests(MARK_REQUEST);

  await signInAsStaff(trainer);
  await screen.findByText(/^Will sync/);
  releaseRequests();

  await waitFor(() => expect(screen.queryByText(/^Will sync/)).not.toBeOnTheScreen());
  expect(Object.keys(await getMarkedStatuses(gym, session.id))).toHaveLength(3);
});

test("does not send one user's marks as another user", async () => {
  const { gym, session, trainer, link, restartApp } = await renderWithThreeOfflineMarks();
  await restartWithRevokedToken(trainer, restartApp);
  await signInAsStaff(gym.admin);
  await restartApp(link);

  await pressMark('Dana Silva: Absent');

  await screen.findByText('Saved');
  expect(await getMarkedStatuses(gym, session.id)).toEqual({ 'Dana Silva': 'absent' });
});

test('the roster and the walk-in search work after an offline cold start', async () => {
  const { trainer } = await createTaughtSession(server);
  const { restartApp } = await renderApp({ account: trainer });
  await waitUntilCached('marking_opens_at');
  await waitUntilCached('memberNames');
  setOnline(false);
  await restartApp();

  await pressButton(/Take attendance/);
  await pressButton('Add walk-in');
  await pressButton('Mark Maria Santos present');
  await pressButton('Done');

  expect(await screen.findByText(ONE_MARK_QUEUED)).toBeOnTheScreen();
});

test('names a rejected mark and saves the others', async () => {
  const { gym, session, student } = await renderWithThreeOfflineMarks();
  await removeMember(gym, student);

  setOnline(true);

  expect(await screen.findByText('Not saved: Alex Kim')).toBeOnTheScreen();
  expect(Object.keys(await getMarkedStatuses(gym, session.id))).toHaveLength(2);
});

test('explains rejected marks until they are cleared', async () => {
  const { gym, session } = await renderWithThreeOfflineMarks();
  await cancelSession(gym, session.id);
  setOnline(true);

  await screen.findByText(/so it can't be marked/);
  await pressButton('See why');
  expect(await screen.findAllByText('The class was cancelled.')).toHaveLength(3);

  await pressButton('Clear this list');
  await waitFor(() => expect(screen.queryByText(/^Not saved/)).not.toBeOnTheScreen());
});

test('names the marks of a trainer who has lost access', async () => {
  const { gym, trainer } = await renderWithThreeOfflineMarks();
  await removeMember(gym, trainer);

  setOnline(true);

  await screen.findByText("You don't have access");
  expect(await screen.findByText('Not saved: Alex Kim, Dana Silva, Jonas Weber')).toBeOnTheScreen();
});

describe('when the device storage is full', () => {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  afterEach(() => setItem.mockImplementation(storeItem));

  test('shows an error and neither displays nor sends the mark', async () => {
    const { user } = await renderAttendance(server);
    setItem.mockImplementation(async (key, value) => {
      if (key.includes('attendanceQueue')) throw new Error('database or disk is full');
      await storeItem?.(key, value);
    });

    await user.press(screen.getByRole('radio', { name: 'Alex Kim: Present' }));

    expect(await screen.findByText(/couldn't store the mark.*Alex Kim/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Alex Kim: Present' })).not.toBeChecked();
    expect(listRequests(MARK_REQUEST)).toEqual([]);
  });
});
