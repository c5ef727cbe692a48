import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zEmail } from '../../api/generated/zod.gen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createTrimmedSchema } from '../../utils/formSchemas';
import { FormTextField } from '../form/FormTextField';
import { EMAIL_INPUT } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';

const schema = z.object({ email: createTrimmedSchema(zEmail) });

interface EmailFormProps {
  label: string;
  defaultEmail?: string;
  onSubmit: (email: string) => Promise<unknown>;
}

/** Takes the address to which a code is sent. */
export function EmailForm({ label, defaultEmail = '', onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({
    schema,
    defaultValues: { email: defaultEmail },
    fieldsByErrorCode: { email_taken: 'email' },
    onSubmit: ({ email }) => onSubmit(email),
  });

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={label}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('code.send')} />
    </>
  );
}
