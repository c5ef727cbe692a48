import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountQueryProvider } from './components/app/AccountQueryProvider';
import { AppearanceProvider } from './components/app/AppearanceProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { LocaleProvider } from './components/app/LocaleProvider';
import { ToastHost } from './components/ui';
import { useAppStartup } from './hooks/useAppStartup';
import { useConnectivityTracking } from './hooks/useConnectivity';
import { useTokenRevocation } from './hooks/useTokenRevocation';
import { RootNavigator } from './navigation/RootNavigator';
import { useIncomingLinks } from './navigation/useDeepLinks';
import { DeviceServicesContext, type DeviceServices } from './services/deviceServices';
import { useAccountStore } from './store/accountStore';

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps): ReactNode {
  const isReady = useAppStartup(services);
  const userId = useAccountStore((state) => state.user?.id);
  useConnectivityTracking();
  useIncomingLinks();
  useTokenRevocation(services.tokenStorage);

  // The splash screen stays visible until RootNavigator hides it.
  if (!isReady) return null;

  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LocaleProvider>
              <AppearanceProvider>
                <ErrorBoundary>
                  <AccountQueryProvider key={userId} userId={userId}>
                    <RootNavigator />
                  </AccountQueryProvider>
                </ErrorBoundary>
                <ToastHost />
              </AppearanceProvider>
            </LocaleProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
}
