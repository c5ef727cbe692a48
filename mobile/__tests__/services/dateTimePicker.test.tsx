import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { nativeDateTimePicker } from '../../src/services/native/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = nativeDateTimePicker;
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(overrides: Partial<DateTimePickerProps>) {
  openDialog.mockClear();
  const props: DateTimePickerProps = {
    mode: 'date',
    label: 'Date',
    value: '2027-03-28',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<Picker {...props} />);
  return props;
}

/** Returns the options that the library received, as dialog arguments or as props. */
function getLibraryOptions() {
  return Platform.OS === 'android'
    ? openDialog.mock.lastCall![0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('opens on the given calendar date in the device time zone', () => {
  renderPicker({ value: '2027-03-28', minimumDate: '2027-03-01' });

  expect(getLibraryOptions()).toMatchObject({
    value: new Date(2027, 2, 28),
    minimumDate: new Date(2027, 2, 1),
  });
});

test('opens on the given wall-clock time', () => {
  renderPicker({ mode: 'time', value: '02:30' });

  const { value } = getLibraryOptions();
  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  { mode: 'date', value: '2027-03-28', expected: '2027-12-31' },
  { mode: 'time', value: '18:00', expected: '23:05' },
] as const)('reports a picked $mode as $expected', ({ mode, value, expected }) => {
  const { onChange } = renderPicker({ mode, value });

  getLibraryOptions().onValueChange({}, new Date(2027, 11, 31, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('does not open another dialog when its parent renders again', () => {
  const props = renderPicker({});
  openDialog.mockClear();

  screen.rerender(<Picker {...props} onChange={jest.fn()} />);

  expect(openDialog).not.toHaveBeenCalled();
});
