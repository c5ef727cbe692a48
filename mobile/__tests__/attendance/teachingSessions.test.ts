import { findFeaturedSession, getSessionPhase } from '../../src/utils/teachingSessions';

const buildSession = (hour: number) => ({
  starts_at: `2027-01-12T${hour}:00:00Z`,
  ends_at: `2027-01-12T${hour + 1}:00:00Z`,
  state: 'scheduled' as const,
});

test.each([
  ['2027-01-12T17:29Z', 'upcoming'],
  ['2027-01-12T17:30Z', 'now'],
  ['2027-01-12T19:00Z', 'recent'],
  ['2027-01-13T19:00Z', 'recent'],
  ['2027-01-13T19:01Z', undefined],
])('at %s the phase of an 18:00 session is %s', (time, expectedPhase) => {
  expect(getSessionPhase(buildSession(18), new Date(time))).toBe(expectedPhase);
});

test.each([
  ['10:45', 'the running session', 10],
  ['12:30', 'the session that just ended', 11],
  ['15:00', 'the next session', 18],
  ['23:00', 'the last session', 18],
])('at %s Home features %s', (time, _, expectedHour) => {
  const sessions = [10, 11, 18].map(buildSession);

  expect(findFeaturedSession(sessions, new Date(`2027-01-12T${time}Z`))).toEqual(
    buildSession(expectedHour),
  );
});
