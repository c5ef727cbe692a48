import { Stack } from '../stack';

export type GymParamList = {
  JoinWithCode: { code?: string } | undefined;
  CreateGym: undefined;
  EditGym: { gymId: string };
  JoinRequests: { gymId: string };
  Members: { gymId: string };
  MemberDetail: { membershipId: string };
  InviteCodes: { gymId: string };
  MyGyms: undefined;
};

export const gymRoutes = <Stack.Group>{null}</Stack.Group>;
