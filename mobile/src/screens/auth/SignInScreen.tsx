import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { signInWithPassword } from '../../api/auth';
import { zEmail, zLogInRequest } from '../../api/generated/zod.gen';
import { BrandHeader } from '../../components/auth/BrandHeader';
import { FormTextField } from '../../components/form/FormTextField';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from '../../components/form/inputPresets';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Banner, Button, Column, Row, Screen, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendLoginCode } from '../../hooks/useSendLoginCode';
import type { RootScreenProps } from '../../navigation/types';
import { useAccountStore } from '../../store/accountStore';
import { spacing } from '../../theme';
import { createTrimmedSchema } from '../../utils/formSchemas';

const schema = zLogInRequest.extend({ email: createTrimmedSchema(zEmail) });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['auth', 'errors']);
  const hasTokenExpired = useAccountStore((state) => state.hasTokenExpired);
  const sendCodeMutation = useSendLoginCode();
  const form = useSchemaForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: signInWithPassword,
  });
  const getEmail = () => form.getValues('email').trim();

  async function sendLoginCode(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    sendCodeMutation.mutate(getEmail(), {
      onSuccess: (_, email) => navigation.navigate('LoginCode', { email, purpose: 'signIn' }),
      onError: form.showServerError,
    });
  }

  return (
    <Screen layout="form" gradient="primary">
      <BrandHeader />
      {hasTokenExpired && <Banner tone="warning" message={t('errors:codes.unauthenticated')} />}
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('fields.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column>
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          style={styles.forgotPassword}
          onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
        />
      </Column>
      <SubmitButton form={form} label={t('signIn.submit')} />
      <Button
        variant="outline"
        icon="mail-outline"
        label={t('signIn.emailCode')}
        pending={sendCodeMutation.isPending}
        onPress={() => void sendLoginCode()}
      />
      <Row wrap gap="xs" justify="center" style={styles.signUpPrompt}>
        <Text variant="label" color="textSecondary">
          {t('signIn.newHere')}
        </Text>
        <Button
          variant="link"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp', { email: getEmail() })}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -spacing.xs },
  signUpPrompt: { marginTop: 'auto' },
});
