import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '../api/apiError';
import { getErrorMessage, getFieldErrorMessage, getValidationMessage } from '../i18n/errorMessages';
import { registerDraft } from '../store/draftStore';

type FieldsByErrorCode<Input> = Partial<Record<ApiErrorCode, Path<Input>>>;

interface SchemaFormOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Receives the parsed values. A rejection is shown under its field or in FormError. */
  onSubmit: (values: NoInfer<Output>) => unknown;
  /** Error codes that concern one field, such as { email_taken: 'email' }. */
  fieldsByErrorCode?: FieldsByErrorCode<NoInfer<Input>>;
}

export type SchemaForm<
  Input extends FieldValues,
  Output extends FieldValues = Input,
> = UseFormReturn<Input, unknown, Output> & {
  /** Validates the fields and calls onSubmit. It ignores repeats while onSubmit is pending. */
  submit: () => void;
  isSubmitting: boolean;
  /** Shows the failure of a request that was sent outside onSubmit. */
  showServerError: (error: unknown) => void;
};

function getFieldMessages<Input>(error: unknown, fieldsByErrorCode: FieldsByErrorCode<Input>) {
  if (!(error instanceof ApiError)) return [];
  const name = fieldsByErrorCode[error.code];
  if (name) return [{ name, message: getErrorMessage(error) }];
  return error.fieldErrors.map(({ field, code }) => ({
    name: field as Path<Input>,
    message: getFieldErrorMessage(code),
  }));
}

/** Creates a form that validates against schema and shows translated client and server errors. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: getValidationMessage }),
  });
  const { reset } = form;
  const { isDirty, isSubmitting } = form.formState;

  useEffect(() => {
    if (isDirty) return registerDraft({ discard: () => reset() });
  }, [isDirty, reset]);

  function showServerError(error: unknown): void {
    const fieldMessages = getFieldMessages(error, fieldsByErrorCode).filter(
      ({ name }) => form.getValues(name) !== undefined,
    );
    for (const { name, message } of fieldMessages) {
      form.setError(name, { message }, { shouldFocus: true });
    }
    if (fieldMessages.length === 0) form.setError('root', { message: getErrorMessage(error) });
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      showServerError(error);
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return { ...form, submit, isSubmitting, showServerError };
}
