import { Stack } from '../stack';

export type DiscoverParamList = {
  DiscoverGyms: undefined;
  GymProfile: { gymId: string };
};

export const discoverRoutes = <Stack.Group>{null}</Stack.Group>;
