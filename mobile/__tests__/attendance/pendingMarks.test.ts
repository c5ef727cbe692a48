import {
  addPendingMark,
  applyMarkResults,
  EMPTY_QUEUE,
  splitIntoBatches,
  type QueuedMark,
} from '../../src/utils/attendanceQueue';
import { getBackoffDelayMs } from '../../src/utils/backoff';
import { applyMarks, listUnmarkedMembers, updateDisplayedMembers } from '../../src/utils/roster';

const SESSION = { id: 'first', discipline: 'MMA', starts_at: '2027-01-12T18:00:00Z' };
const ALEX = { user_id: 'alex', display_name: 'Alex Kim', is_walk_in: false };
const DANA = { user_id: 'dana', display_name: 'Dana Silva', is_walk_in: false };
const MARK: QueuedMark = {
  client_op_id: 'b',
  session: SESSION,
  user_id: ALEX.user_id,
  display_name: ALEX.display_name,
  status: 'present',
  marked_at: '2027-01-12T18:05:00.000Z',
};
const OTHER_SESSION_MARK = { ...MARK, client_op_id: 'c', session: { ...SESSION, id: 'second' } };

describe('queue', () => {
  const queue = addPendingMark(EMPTY_QUEUE, MARK);

  test('a second mark replaces the first and is later even when the clock went back', () => {
    const secondMark = { ...MARK, client_op_id: 'a', marked_at: '2027-01-12T18:00:00.000Z' };

    expect(addPendingMark(queue, secondMark).pendingMarks).toEqual([
      { ...secondMark, marked_at: '2027-01-12T18:05:00.001Z' },
    ]);
  });

  test('keeps marks for the same member in different sessions', () => {
    expect(addPendingMark(queue, OTHER_SESSION_MARK).pendingMarks).toHaveLength(2);
  });

  test('keeps a mark that replaced the one being sent', () => {
    const updatedQueue = addPendingMark(queue, { ...MARK, client_op_id: 'a' });

    expect(applyMarkResults(updatedQueue, [{ client_op_id: 'b' }])).toEqual(updatedQueue);
  });

  test('moves a rejected mark out of the pending marks', () => {
    const result = { client_op_id: 'b', rejection_reason: 'not_member' } as const;

    expect(applyMarkResults(queue, [result])).toEqual({
      pendingMarks: [],
      rejectedMarks: [{ ...MARK, ...result }],
    });
  });

  test('splits marks by session into batches of at most 500', () => {
    const batches = splitIntoBatches([OTHER_SESSION_MARK, ...Array<QueuedMark>(501).fill(MARK)]);

    expect(batches.map(({ sessionId, marks }) => [sessionId, marks.length])).toEqual([
      ['second', 1],
      ['first', 500],
      ['first', 1],
    ]);
  });

  test('doubles the retry delay up to 30 seconds', () => {
    expect([1, 2, 3, 6, 2000].map(getBackoffDelayMs)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
  });
});

describe('roster', () => {
  test.each([
    ['an earlier', '2027-01-12T19:04:00+01:00', 'c', 'present'],
    ['a later', '2027-01-12T18:20:00Z', 'a', 'absent'],
    ['a simultaneous, lower', '2027-01-12T18:05:00Z', 'a', 'present'],
    ['a simultaneous, higher', '2027-01-12T18:05:00Z', 'c', 'absent'],
  ])('orders a pending mark against %s server mark', (_, marked_at, client_op_id, expected) => {
    const [member] = applyMarks([{ ...ALEX, status: 'absent', marked_at, client_op_id }], [MARK]);

    expect(member?.status).toBe(expected);
  });

  test('appends a new booking after the displayed rows', () => {
    expect(updateDisplayedMembers([DANA], [ALEX, DANA])).toEqual([DANA, ALEX]);
  });

  test('keeps the row of a member who cancelled, but not among the unmarked', () => {
    const members = updateDisplayedMembers([ALEX, DANA], [DANA]);

    expect(members.map(({ user_id }) => user_id)).toEqual(['alex', 'dana']);
    expect(listUnmarkedMembers(members)).toEqual([DANA]);
  });
});
