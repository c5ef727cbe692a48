import { createContext, useContext } from 'react';

import type { AppearanceService } from './appearance';
import type { CalendarService } from './calendar';
import type { DateTimePickerService } from './dateTimePicker';
import type { ImagePickerService } from './imagePicker';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { SharingService } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** The device features that the app uses. The entry point passes implementations to App. */
export interface DeviceServices {
  /** The API address, without a trailing slash. */
  apiBaseUrl: string;
  appearance: AppearanceService;
  calendar: CalendarService;
  dateTimePicker: DateTimePickerService;
  imagePicker: ImagePickerService;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
  sharing: SharingService;
  tokenStorage: TokenStorage;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  return services;
}
