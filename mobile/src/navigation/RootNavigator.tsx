import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { SignedInEffects } from '../components/app/SignedInEffects';
import { DiscardChangesSheet } from '../components/form/DiscardChangesSheet';
import { SheetHost } from '../components/ui';
import { useAuthStatus } from '../store/accountStore';
import { discardDrafts } from '../store/draftStore';
import { clearPendingLink } from '../store/linkStore';
import { useTheme } from '../theme';
import { announcementRoutes } from './routes/announcementRoutes';
import { attendanceRoutes } from './routes/attendanceRoutes';
import { namePromptRoute, passwordPromptRoute, signedOutRoutes } from './routes/authRoutes';
import { closureRoutes } from './routes/closureRoutes';
import { discoverRoutes } from './routes/discoverRoutes';
import { eventRoutes } from './routes/eventRoutes';
import { familyRoutes } from './routes/familyRoutes';
import { gymRoutes } from './routes/gymRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { rankRoutes } from './routes/rankRoutes';
import { scheduleRoutes } from './routes/scheduleRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { templateRoutes } from './routes/templateRoutes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { usePendingLinkNavigation } from './useDeepLinks';

const signedInRoutes = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {announcementRoutes}
    {attendanceRoutes}
    {closureRoutes}
    {discoverRoutes}
    {eventRoutes}
    {familyRoutes}
    {gymRoutes}
    {notificationRoutes}
    {rankRoutes}
    {scheduleRoutes}
    {settingsRoutes}
    {templateRoutes}
  </>
);

const routesByAuthStatus = {
  signedOut: signedOutRoutes,
  needsName: namePromptRoute,
  needsPassword: passwordPromptRoute,
  signedIn: signedInRoutes,
};

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const authStatus = useAuthStatus();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { isBlockedByDraft } = usePendingLinkNavigation(navigationRef, authStatus === 'signedIn');

  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation} onReady={hideSplashScreen}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {routesByAuthStatus[authStatus]}
        </Stack.Navigator>
        {authStatus === 'signedIn' && <SignedInEffects />}
        {/* Mounted on demand, because a sheet covers only those that were mounted before it. */}
        {isBlockedByDraft && (
          <DiscardChangesSheet visible onConfirm={discardDrafts} onClose={clearPendingLink} />
        )}
      </SheetHost>
    </NavigationContainer>
  );
}
