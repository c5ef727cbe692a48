import { ConfirmEmailScreen } from '../../screens/auth/ConfirmEmailScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ChangeEmailScreen } from '../../screens/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';

export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
