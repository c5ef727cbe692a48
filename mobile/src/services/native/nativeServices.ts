import Constants from 'expo-constants';

import type { DeviceServices } from '../deviceServices';
import { nativeAppearance } from './appearance';
import { nativeCalendar } from './calendar';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeImagePicker } from './imagePicker';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeNotifications } from './notifications';
import { nativeSharing } from './sharing';
import { nativeTokenStorage } from './tokenStorage';

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') throw new Error('app config has no extra.apiBaseUrl');
  return apiBaseUrl;
}

export const nativeServices: DeviceServices = {
  apiBaseUrl: getApiBaseUrl(),
  appearance: nativeAppearance,
  calendar: nativeCalendar,
  dateTimePicker: nativeDateTimePicker,
  imagePicker: nativeImagePicker,
  location: nativeLocation,
  map: nativeMap,
  notifications: nativeNotifications,
  sharing: nativeSharing,
  tokenStorage: nativeTokenStorage,
};
