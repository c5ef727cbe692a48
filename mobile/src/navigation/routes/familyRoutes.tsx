import { AddChildScreen } from '../../screens/family/AddChildScreen';
import { ChildProfileScreen } from '../../screens/family/ChildProfileScreen';
import { FamilyScreen } from '../../screens/family/FamilyScreen';
import { RenameChildScreen } from '../../screens/family/RenameChildScreen';
import { Stack } from '../stack';

export type FamilyParamList = {
  Family: undefined;
  AddChild: undefined;
  ChildProfile: { childId: string };
  RenameChild: { childId: string };
};

export const familyRoutes = (
  <Stack.Group>
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="AddChild" component={AddChildScreen} />
    <Stack.Screen name="ChildProfile" component={ChildProfileScreen} />
    <Stack.Screen name="RenameChild" component={RenameChildScreen} />
  </Stack.Group>
);
