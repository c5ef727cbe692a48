import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zName } from '../../api/generated/zod.gen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createTrimmedSchema } from '../../utils/formSchemas';
import { FormTextField } from '../form/FormTextField';
import { NAME_INPUT } from '../form/inputPresets';
import { SubmitButton } from '../form/SubmitButton';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';

const schema = z.object({ display_name: createTrimmedSchema(zName) });

interface NameFormProps {
  defaultName?: string;
  /** False turns off autofill, which would offer the phone owner's name. */
  isOwnName?: boolean;
  submitLabel: string;
  onSubmit: (values: z.output<typeof schema>) => Promise<unknown>;
}

export function NameForm({
  defaultName = '',
  isOwnName = true,
  submitLabel,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm({ schema, defaultValues: { display_name: defaultName }, onSubmit });

  return (
    <>
      <FormTextField
        {...NAME_INPUT}
        control={form.control}
        name="display_name"
        label={t('fields.name')}
        autoComplete={isOwnName ? 'name' : 'off'}
        autoFocus={defaultName === ''}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
      <UnsavedChangesGuard form={form} />
    </>
  );
}
