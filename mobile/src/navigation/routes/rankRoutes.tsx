import { Stack } from '../stack';

export type RankParamList = Record<never, never>;

export const rankRoutes = <Stack.Group>{null}</Stack.Group>;
