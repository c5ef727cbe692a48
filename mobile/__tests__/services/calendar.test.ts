import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from '../../src/services/native/calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const openDialog = createEventInCalendarAsync as jest.Mock;
const requestPermission = requestCalendarPermissionsAsync as jest.Mock;

const entry = {
  title: 'Muay Thai',
  startsAt: '2027-01-12T18:00:00+01:00',
  endsAt: '2027-01-12T19:15:00+01:00',
  location: 'Uferweg 4, Berlin',
  notes: '',
};

function setPlatform(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  setPlatform('ios', '18.1');
  openDialog.mockReset().mockResolvedValue({ action: 'saved' });
  requestPermission.mockReset().mockResolvedValue({ granted: false });
});

test('passes the instants of the entry to the dialog', async () => {
  await nativeCalendar.addEntry(entry);

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({
      startDate: new Date('2027-01-12T17:00:00Z'),
      endDate: new Date('2027-01-12T18:15:00Z'),
    }),
  );
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('maps the dialog action %p to %p', async (action, expected) => {
  openDialog.mockResolvedValue({ action });

  expect(await nativeCalendar.addEntry(entry)).toBe(expected);
});

test.each([
  ['ios', '17.0'],
  ['android', 34],
] as const)('requests no permission on %s %s', async (os, version) => {
  setPlatform(os, version);

  await nativeCalendar.addEntry(entry);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('does not open the dialog on iOS 16 when the permission is denied', async () => {
  setPlatform('ios', '16.7');

  expect(await nativeCalendar.addEntry(entry)).toBe('denied');
  expect(openDialog).not.toHaveBeenCalled();
});
