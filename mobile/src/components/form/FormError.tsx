import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { SchemaForm } from '../../hooks/useSchemaForm';
import { Banner } from '../ui';

interface FormErrorProps<Input extends FieldValues, Output extends FieldValues> {
  form: SchemaForm<Input, Output>;
}

/** Shows a submit error that concerns no single field. */
export function FormError<Input extends FieldValues, Output extends FieldValues>({
  form,
}: FormErrorProps<Input, Output>): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
