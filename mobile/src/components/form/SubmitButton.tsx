import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { SchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../ui';
import { FormError } from './FormError';

interface SubmitButtonProps<Input extends FieldValues, Output extends FieldValues> {
  form: SchemaForm<Input, Output>;
  label: string;
}

/** The form's main button, under the error of its last submit. */
export function SubmitButton<Input extends FieldValues, Output extends FieldValues>({
  form,
  label,
}: SubmitButtonProps<Input, Output>): ReactNode {
  return (
    <>
      <FormError form={form} />
      <Button label={label} pending={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
