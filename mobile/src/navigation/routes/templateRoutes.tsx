import { Stack } from '../stack';

export type TemplateParamList = {
  ClassTemplates: { gymId: string };
  SessionForm: { gymId: string; sessionId?: string; date?: string };
  SessionBookings: { sessionId: string };
};

export const templateRoutes = <Stack.Group>{null}</Stack.Group>;
