import { ChooseSuccessorScreen } from '../../screens/gyms/ChooseSuccessorScreen';
import { CreateGymScreen } from '../../screens/gyms/CreateGymScreen';
import { JoinWithCodeScreen } from '../../screens/gyms/JoinWithCodeScreen';
import { MyGymsScreen } from '../../screens/gyms/MyGymsScreen';
import { InactiveMembersScreen } from '../../screens/insights/InactiveMembersScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { EditGymScreen } from '../../screens/manage/EditGymScreen';
import { InviteCodesScreen } from '../../screens/manage/InviteCodesScreen';
import { JoinRequestsScreen } from '../../screens/manage/JoinRequestsScreen';
import { MemberDetailScreen } from '../../screens/manage/MemberDetailScreen';
import { MembersScreen } from '../../screens/manage/MembersScreen';
import { Stack } from '../stack';

export type GymParamList = {
  JoinWithCode: { code?: string } | undefined;
  CreateGym: undefined;
  MyGyms: undefined;
  ChooseSuccessor: { gymId: string };
  EditGym: { gymId: string };
  JoinRequests: { gymId: string };
  Members: { gymId: string };
  MemberDetail: { membershipId: string };
  InviteCodes: { gymId: string; opensForm?: boolean };
  Insights: { gymId: string };
  InactiveMembers: { gymId: string };
};

export const gymRoutes = (
  <Stack.Group>
    <Stack.Screen name="JoinWithCode" component={JoinWithCodeScreen} />
    <Stack.Screen name="CreateGym" component={CreateGymScreen} />
    <Stack.Screen name="MyGyms" component={MyGymsScreen} />
    <Stack.Screen name="ChooseSuccessor" component={ChooseSuccessorScreen} />
    <Stack.Screen name="EditGym" component={EditGymScreen} />
    <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="InviteCodes" component={InviteCodesScreen} />
    {/* From iOS 26, a drag across the chart would otherwise start the back gesture. */}
    <Stack.Screen
      name="Insights"
      component={InsightsScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="InactiveMembers" component={InactiveMembersScreen} />
  </Stack.Group>
);
