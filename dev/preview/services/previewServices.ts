import type { DeviceServices } from '@matspot/mobile/src/services/deviceServices';

import { previewAppearance } from './appearance';
import { previewCalendar } from './calendar';
import { previewDateTimePicker } from './dateTimePicker';
import { previewImagePicker } from './imagePicker';
import { previewLocation } from './location';
import { previewMap } from './map';
import { previewNotifications } from './notifications';
import { previewSharing } from './sharing';
import { previewTokenStorage } from './tokenStorage';

export const previewServices: DeviceServices = {
  // `npm run dev` sets the address. Playwright serves the preview at its API server's origin.
  apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL ?? window.location.origin,
  appearance: previewAppearance,
  calendar: previewCalendar,
  dateTimePicker: previewDateTimePicker,
  imagePicker: previewImagePicker,
  location: previewLocation,
  map: previewMap,
  notifications: previewNotifications,
  sharing: previewSharing,
  tokenStorage: previewTokenStorage,
};
