import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Sheet, ThemeProvider } from '../../src/components/ui';

async function renderSheet() {
  const onClose = jest.fn();
  render(
    <GestureHandlerRootView>
      <ThemeProvider colorScheme="dark">
        <Sheet visible title="Cancel your booking?" onClose={onClose} />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  await screen.findByRole('heading', { name: 'Cancel your booking?' });
  return onClose;
}

test('closes on a press of the backdrop', async () => {
  const onClose = await renderSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalled();
});

test('closes on a downward drag', async () => {
  const onClose = await renderSheet();

  fireGestureHandler(getByGestureTestId('sheet-drag'), [{ state: State.END, translationY: 200 }]);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('closes on the hardware back button instead of leaving the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  const isHandled = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).toHaveBeenCalled();
  expect(isHandled).toBe(true);
});

test('scrolls the focused input into the space that the keyboard leaves', async () => {
  await renderSheet();
  const input: Pick<TextInput, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, 400, 358, 52),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input as TextInput);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 184 });
});
