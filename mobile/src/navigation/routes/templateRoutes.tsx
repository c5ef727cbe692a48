import type { ClassTemplate, Session } from '../../api/generated';
import { CreateSessionScreen } from '../../screens/sessionStaff/CreateSessionScreen';
import { EditSessionScreen } from '../../screens/sessionStaff/EditSessionScreen';
import { SessionBookingsScreen } from '../../screens/sessionStaff/SessionBookingsScreen';
import { UnassignedSessionsScreen } from '../../screens/sessionStaff/UnassignedSessionsScreen';
import { ClassTemplatesScreen } from '../../screens/templates/ClassTemplatesScreen';
import { CreateClassTemplateScreen } from '../../screens/templates/CreateClassTemplateScreen';
import { EditClassTemplateScreen } from '../../screens/templates/EditClassTemplateScreen';
import type { LocalDate } from '../../utils/dates';
import { Stack } from '../stack';

// An edit screen receives a snapshot and sends only the fields that differ from it, so that it
// does not undo a change that another admin makes in the meantime.
export type TemplateParamList = {
  ClassTemplates: { gymId: string };
  CreateClassTemplate: { gymId: string; sourceTemplate?: ClassTemplate };
  EditClassTemplate: { template: ClassTemplate };
  CreateSession: { gymId: string; date?: LocalDate };
  EditSession: { session: Session };
  SessionBookings: { sessionId: string };
  UnassignedSessions: { gymId: string };
};

export const templateRoutes = (
  <Stack.Group>
    <Stack.Screen name="ClassTemplates" component={ClassTemplatesScreen} />
    <Stack.Screen name="CreateClassTemplate" component={CreateClassTemplateScreen} />
    <Stack.Screen name="EditClassTemplate" component={EditClassTemplateScreen} />
    <Stack.Screen name="CreateSession" component={CreateSessionScreen} />
    <Stack.Screen name="EditSession" component={EditSessionScreen} />
    <Stack.Screen name="SessionBookings" component={SessionBookingsScreen} />
    <Stack.Screen name="UnassignedSessions" component={UnassignedSessionsScreen} />
  </Stack.Group>
);
