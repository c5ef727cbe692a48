import type { LoginCodePurpose } from '../../api/auth';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { LoginCodeScreen } from '../../screens/auth/LoginCodeScreen';
import { NamePromptScreen } from '../../screens/auth/NamePromptScreen';
import { PasswordPromptScreen } from '../../screens/auth/PasswordPromptScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { Stack } from '../stack';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  LoginCode: { email: string; purpose: LoginCodePurpose };
  NamePrompt: undefined;
  PasswordPrompt: undefined;
};

export const signedOutRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="LoginCode" component={LoginCodeScreen} />
  </Stack.Group>
);

export const namePromptRoute = <Stack.Screen name="NamePrompt" component={NamePromptScreen} />;

export const passwordPromptRoute = (
  <Stack.Screen name="PasswordPrompt" component={PasswordPromptScreen} />
);
