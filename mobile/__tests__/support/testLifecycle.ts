import * as timers from 'node:timers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, Dimensions, View } from 'react-native';

import { i18n } from '../../src/i18n/i18n';
import { addDeviceListener, resetDevice } from './device';
import { resetNetwork } from './network';
import { resetStores } from './stores';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: 15_000 });

// Query timers, such as the 14-day garbage collection, must not keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

AppState.addEventListener = (type, listener) => addDeviceListener(`appState:${type}`, listener);

// A dropdown opens only after its trigger has been measured.
View.prototype.measureInWindow = (callback) => callback(0, 0, WINDOW.width, 44);

beforeEach(async () => {
  // Responses from the real server update the tree at any moment, so they cannot be inside act.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  focusManager.setFocused(undefined);
  resetDevice();
  resetNetwork();
  await resetStores();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
