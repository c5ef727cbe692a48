import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getCurrentTime, useClockStore } from '../store/clockStore';
import { MINUTE_MS } from '../utils/dates';

/** Returns the server-corrected time. It updates at each full minute and when the app resumes. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const updateTime = () => setCurrentTime(getCurrentTime());
    const timer = setTimeout(updateTime, MINUTE_MS - (currentTime.getTime() % MINUTE_MS));
    const appStateSubscription = AppState.addEventListener('change', updateTime);
    const unsubscribeFromClock = useClockStore.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFromClock();
    };
  }, [currentTime]);

  return currentTime;
}
