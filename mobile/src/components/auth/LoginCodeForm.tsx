import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import { FormTextField } from '../form/FormTextField';
import { CODE_INPUT_STYLE } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { Button } from '../ui';

const CODE_LENGTH = 6;

interface LoginCodeFormProps {
  onSubmit: (code: string) => Promise<unknown>;
  /** Emails a new code. */
  onSend: () => Promise<unknown>;
  /** Set it when the previous step has not sent a code. */
  sendsOnMount?: boolean;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Takes an emailed code and submits it as soon as it has CODE_LENGTH digits. */
export function LoginCodeForm({
  onSubmit,
  onSend,
  sendsOnMount = false,
}: LoginCodeFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({
    schema: z.object({
      code: z.string().overwrite(extractDigits).length(CODE_LENGTH, t('code.incomplete')),
    }),
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_login_code: 'code' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  const { mutate: sendCode, isPending: isSending } = useMutation({
    mutationFn: () => onSend(),
    onError: form.showServerError,
  });

  useEffect(() => {
    if (sendsOnMount) sendCode();
  }, [sendCode, sendsOnMount]);

  function resendCode(): void {
    form.reset();
    sendCode(undefined, { onSuccess: () => showSuccessToast(t('code.resent')) });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        hint={t('code.hint')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        inputStyle={CODE_INPUT_STYLE}
        returnKeyType="done"
        onChangeText={(text) => extractDigits(text).length === CODE_LENGTH && form.submit()}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('code.submit')} />
      <Button variant="link" label={t('code.resend')} pending={isSending} onPress={resendCode} />
    </>
  );
}
