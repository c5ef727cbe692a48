import { act, renderHook } from '@testing-library/react-native';

import { useCurrentTime } from '../../src/hooks/useCurrentTime';
import { recordServerTime, useClockStore } from '../../src/store/clockStore';
import { deviceEvents } from '../support/device';

const HOUR_MS = 3_600_000;

describe('recordServerTime', () => {
  test.each([HOUR_MS, -HOUR_MS])('finds an offset of %i ms to within 2 seconds', (offsetMs) => {
    recordServerTime({ serverTimeMs: offsetMs + 50, sentAtMs: 0, receivedAtMs: 100 });

    expect(Math.abs(useClockStore.getState().serverOffsetMs - offsetMs)).toBeLessThan(2_000);
  });

  test('keeps the offset after a slow response', () => {
    recordServerTime({ serverTimeMs: 50, sentAtMs: 0, receivedAtMs: 14_000 });

    expect(useClockStore.getState().serverOffsetMs).toBe(0);
  });
});

describe('useCurrentTime', () => {
  beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-12T23:58:30Z') }));
  afterEach(() => void jest.useRealTimers());

  test('updates at the next full minute', () => {
    const { result } = renderHook(useCurrentTime);

    act(() => jest.advanceTimersByTime(30_000));

    expect(result.current).toEqual(new Date('2027-01-12T23:59:00Z'));
  });

  test('updates when the app resumes after midnight', () => {
    const { result } = renderHook(useCurrentTime);
    jest.setSystemTime(new Date('2027-01-13T07:00:00Z'));

    act(() => void deviceEvents.emit('appState:change', 'active'));

    expect(result.current).toEqual(new Date('2027-01-13T07:00:00Z'));
  });

  test('applies a new server offset', () => {
    const { result } = renderHook(useCurrentTime);

    act(() => void useClockStore.setState({ serverOffsetMs: HOUR_MS }));

    expect(result.current).toEqual(new Date('2027-01-13T00:58:30Z'));
  });
});
