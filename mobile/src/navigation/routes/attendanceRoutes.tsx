import { Stack } from '../stack';

export type AttendanceParamList = {
  MySessions: undefined;
  Attendance: { sessionId: string };
};

export const attendanceRoutes = <Stack.Group>{null}</Stack.Group>;
