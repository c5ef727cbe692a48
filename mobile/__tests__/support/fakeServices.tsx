import { randomUUID } from 'node:crypto';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import type { DeviceServices } from '../../src/services/deviceServices';
import type { TokenStorage } from '../../src/services/tokenStorage';
import { server } from './server';

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** Confirms the value that a test passes to fireEvent.changeText on '<label> picker'. */
function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactNode {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

export function createFakeServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  return {
    apiBaseUrl: server.baseUrl,
    appearance: { setColorScheme: jest.fn() },
    calendar: { addEntry: jest.fn().mockResolvedValue('saved') },
    dateTimePicker: { presentation: 'dialog', Picker: FakeDateTimePicker },
    imagePicker: { pickPhoto: jest.fn().mockResolvedValue(null) },
    location: {
      requestPermission: jest.fn().mockResolvedValue(undefined),
      getCurrentLocation: jest.fn().mockResolvedValue({ failure: 'denied' }),
    },
    map: { isAvailable: false, MapView: () => null },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      getPushToken: jest.fn().mockResolvedValue({ token: randomUUID(), platform: 'ios' }),
      subscribeToPushToken: () => jest.fn(),
      subscribeToOpenedLinks: () => jest.fn(),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
