import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { SchemaForm } from '../../hooks/useSchemaForm';
import { DiscardChangesSheet } from './DiscardChangesSheet';

interface UnsavedChangesGuardProps<Input extends FieldValues, Output extends FieldValues> {
  form: SchemaForm<Input, Output>;
  /** For a form that saves after a further step. By default a successful submit counts as saved. */
  isSaved?: boolean;
}

/** Asks before a back gesture or button leaves a form with unsaved changes. */
export function UnsavedChangesGuard<Input extends FieldValues, Output extends FieldValues>({
  form,
  isSaved,
}: UnsavedChangesGuardProps<Input, Output>): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const hasUnsavedChanges = isDirty && !form.isSubmitting && !(isSaved ?? isSubmitSuccessful);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardChangesSheet
      visible={blockedAction !== undefined}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
