import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createAccount } from '../../api/auth';
import { zEmail, zName, zSignUpRequest } from '../../api/generated/zod.gen';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { FormTextField } from '../../components/form/FormTextField';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '../../components/form/inputPresets';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { createTrimmedSchema } from '../../utils/formSchemas';

const schema = zSignUpRequest.extend({
  display_name: createTrimmedSchema(zName),
  email: createTrimmedSchema(zEmail),
});

export function SignUpScreen({ route }: RootScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const form = useSchemaForm({
    schema,
    defaultValues: { display_name: '', email: route.params.email, password: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    onSubmit: (values) => createAccount({ ...values, language }),
  });

  return (
    <AuthLayout icon="person-add" title={t('signUp.title')} message={t('signUp.message')}>
      <FormTextField
        {...NAME_INPUT}
        control={form.control}
        name="display_name"
        label={t('fields.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('fields.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('password.hint')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signUp.submit')} />
      <UnsavedChangesGuard form={form} />
    </AuthLayout>
  );
}
