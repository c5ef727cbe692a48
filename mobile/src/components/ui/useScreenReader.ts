import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

type ScreenReader = 'VoiceOver' | 'TalkBack';

const SCREEN_READERS: Record<string, ScreenReader> = { ios: 'VoiceOver', android: 'TalkBack' };

/** Returns the platform's screen reader while it is enabled. */
export function useScreenReader(): ScreenReader | undefined {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled ? SCREEN_READERS[Platform.OS] : undefined;
}
