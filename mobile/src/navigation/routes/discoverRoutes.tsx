import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { GymProfileScreen } from '../../screens/discover/GymProfileScreen';
import { Stack } from '../stack';

export type DiscoverParamList = {
  DiscoverGyms: undefined;
  GymProfile: { gymId: string };
};

export const discoverRoutes = (
  <Stack.Group>
    <Stack.Screen name="DiscoverGyms" component={DiscoverScreen} />
    <Stack.Screen name="GymProfile" component={GymProfileScreen} />
  </Stack.Group>
);
