import { EventEmitter } from 'node:events';

const INITIAL_DEVICE_STATE = {
  isConnected: true,
  languageTag: 'en-GB',
  uses24HourClock: true,
  launchUrl: null as string | null,
};

/** The state that the mocked native modules report. Set it before renderApp. */
export const device = { ...INITIAL_DEVICE_STATE };

export const deviceEvents = new EventEmitter().setMaxListeners(0);

/** Subscribes listener to a device event, in the shape that native modules return. */
export function addDeviceListener<Payload>(name: string, listener: (payload: Payload) => void) {
  deviceEvents.on(name, listener);
  return { remove: () => void deviceEvents.off(name, listener) };
}

export function resetDevice(): void {
  Object.assign(device, INITIAL_DEVICE_STATE);
}
