import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StatusBar, StyleSheet } from 'react-native';
import { Dropdown as ElementDropdown } from 'react-native-element-dropdown';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SelectField, ThemeProvider } from '../../src/components/ui';
import { pressButton } from '../support/interactions';
import { selectOption } from '../support/pickers';

const options = [
  { value: null, label: 'Nobody' },
  { value: 'nina', label: 'Nina Berg' },
];

function renderSelectField() {
  const onChange = jest.fn();
  render(
    <GestureHandlerRootView>
      <ThemeProvider colorScheme="dark">
        <SelectField label="Instructor" options={options} value="nina" onChange={onChange} />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  return onChange;
}

test('reports a chosen option once, also when its value is null', async () => {
  const onChange = renderSelectField();

  await selectOption('Instructor', 'Nobody');

  expect(onChange.mock.calls).toEqual([[null]]);
});

test('lists the options in a sheet while VoiceOver is on', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  renderSelectField();

  await pressButton('Instructor: Nina Berg');

  expect(await screen.findByRole('heading', { name: 'Instructor' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Nina Berg' })).toBeChecked();
});

test("cancels the library's offset for Android's status bar", () => {
  jest.replaceProperty(StatusBar, 'currentHeight', 40);

  renderSelectField();

  const { containerStyle } = screen.UNSAFE_getByType(ElementDropdown).props;
  expect(StyleSheet.flatten(containerStyle).marginTop).toBe(-40);
});
