import { Stack } from '../stack';

export type AuthParamList = Record<never, never>;

export const authRoutes = <Stack.Group>{null}</Stack.Group>;
