import { ConfirmEmailScreen } from '../../screens/auth/ConfirmEmailScreen';
import { Stack } from '../stack';

export type SettingsParamList = {
  Settings: undefined;
  ConfirmEmail: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  </Stack.Group>
);
