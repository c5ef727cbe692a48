import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { MySessionsScreen } from '../../screens/attendance/MySessionsScreen';
import { Stack } from '../stack';

export type AttendanceParamList = {
  MySessions: undefined;
  Attendance: { sessionId: string };
};

export const attendanceRoutes = (
  <Stack.Group>
    <Stack.Screen name="MySessions" component={MySessionsScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
  </Stack.Group>
);
