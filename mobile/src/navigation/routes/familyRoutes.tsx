import { Stack } from '../stack';

export type FamilyParamList = Record<never, never>;

export const familyRoutes = <Stack.Group>{null}</Stack.Group>;
