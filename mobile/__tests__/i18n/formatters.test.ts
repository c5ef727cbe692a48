import { createFormatters } from '../../src/i18n/formatters';
import { matchLanguage } from '../../src/i18n/languages';

const english = createFormatters({ language: 'en', uses24HourClock: true });
const german = createFormatters({ language: 'de', uses24HourClock: true });
const portuguese = createFormatters({ language: 'pt-BR', uses24HourClock: true });

test.each(['2027-03-23T18:00:00+01:00', '2027-03-30T18:00:00+02:00', '2027-03-30T18:00:00-10:00'])(
  'formatTime shows the wall-clock part of %s',
  (timestamp) => {
    expect(english.formatTime(timestamp)).toBe('18:00');
  },
);

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['18:30', '6:30\u00a0PM'],
])('formatTime shows %s as %s on a 12-hour phone', (time, expected) => {
  const { formatTime } = createFormatters({ language: 'en', uses24HourClock: false });

  expect(formatTime(time)).toBe(expected);
});

test.each([
  ['Tuesday 12 January', english],
  ['Dienstag, 12. Januar', german],
  ['terça-feira, 12 de janeiro', portuguese],
])('formatDate gives "%s"', (expected, formatters) => {
  expect(formatters.formatDate('2027-01-12T23:30:00-10:00', 'long')).toBe(expected);
});

test.each([
  ['2027-01-12', '2027-01-12', '12 January'],
  ['2027-01-11', '2027-01-17', '11–17 January'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formatDateRange shows %s to %s as "%s"', (start, end, expected) => {
  expect(english.formatDateRange(start, end)).toBe(expected);
});

test.each([
  ['2027-01-13T18:00:00+01:00', 'Today'],
  ['2027-01-13T18:00:00-05:00', 'Tomorrow'],
  ['2027-01-12T18:00:00+05:30', 'Yesterday'],
  ['2027-01-16T18:00:00Z', 'Sat 16 Jan'],
])("formatRelativeDay uses the gym's date for %s", (timestamp, expected) => {
  expect(english.formatRelativeDay(timestamp, new Date('2027-01-12T23:30:00Z'))).toBe(expected);
});

test('formatRecentTime names the day of a time before today', () => {
  const instant = new Date(2027, 0, 11, 15, 42).getTime();

  expect(english.formatRecentTime(instant, new Date(2027, 0, 12, 8))).toBe('Yesterday 15:42');
});

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [100, '1 h 40 min'],
])('formatDuration shows %i minutes as "%s"', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

test.each([
  [3.24, '3,2 km'],
  [1249.4, '1.249 km'],
])('formatDistance shows %d km in German as "%s"', (distanceKm, expected) => {
  expect(german.formatDistance(distanceKm)).toBe(expected);
});

test.each([
  ['Boxing', 'Boxen'],
  ['Judo: Kids 6.5', 'Judo: Kids 6.5'],
  ['constructor', 'constructor'],
])('formatDiscipline shows "%s" in German as "%s"', (discipline, expected) => {
  expect(german.formatDiscipline(discipline)).toBe(expected);
});

test.each([
  [['de-CH'], 'de'],
  [['fr-FR', 'pt-PT', 'en-US'], 'pt-BR'],
  [['ja-JP'], 'en'],
])('matchLanguage maps %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
