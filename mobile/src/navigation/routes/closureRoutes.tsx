import { Stack } from '../stack';

export type ClosureParamList = Record<never, never>;

export const closureRoutes = <Stack.Group>{null}</Stack.Group>;
