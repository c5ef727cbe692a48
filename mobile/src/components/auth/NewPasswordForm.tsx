import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { saveNewPassword } from '../../api/account';
import { hasErrorCode } from '../../api/apiError';
import { zLogInRequest, zPassword } from '../../api/generated/zod.gen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';
import { FormTextField } from '../form/FormTextField';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';

interface NewPasswordFormProps {
  /** False within 10 minutes of entering a login code, which replaces the current password. */
  requiresCurrentPassword: boolean;
  onSaved: () => void;
  onCodeExpired: () => void;
}

export function NewPasswordForm({
  requiresCurrentPassword,
  onSaved,
  onCodeExpired,
}: NewPasswordFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const user = useCurrentUser();
  const form = useSchemaForm({
    schema: z.object({
      current_password: zLogInRequest.shape.password.optional(),
      new_password: zPassword,
    }),
    defaultValues: { current_password: requiresCurrentPassword ? '' : undefined, new_password: '' },
    fieldsByErrorCode: { incorrect_password: 'current_password' },
    onSubmit: async (body) => {
      try {
        await saveNewPassword(user.id, body);
      } catch (error) {
        if (!requiresCurrentPassword && hasErrorCode(error, 'incorrect_password')) onCodeExpired();
        throw error;
      }
      showSuccessToast(t('password.saved'));
      onSaved();
    },
  });

  return (
    <>
      {requiresCurrentPassword && (
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="current_password"
          label={t('fields.currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="new_password"
        label={t('fields.newPassword')}
        hint={t('password.hint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('password.submit')} />
    </>
  );
}
