import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstructors } from '../../api/members';
import { getErrorMessage } from '../../i18n/errorMessages';
import { SelectField, type SelectFieldProps } from '../ui';

interface InstructorFieldProps extends Pick<
  SelectFieldProps<string | null>,
  'value' | 'onChange' | 'error' | 'placeholder'
> {
  gymId: string;
}

/** Selects one of the gym's trainers and admins, or null for none. */
export function InstructorField({ gymId, error, ...fieldProps }: InstructorFieldProps): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const query = useInstructors(gymId);
  const options = (query.data ?? []).map(({ user_id, display_name }) => ({
    value: user_id,
    label: display_name,
  }));
  const retryAction = { label: t('common:actions.tryAgain'), onPress: () => void query.refetch() };

  return (
    <SelectField
      {...fieldProps}
      label={t('fields.instructor')}
      options={[...options, { value: null, label: t('fields.noInstructor') }]}
      error={query.isLoadingError ? getErrorMessage(query.error) : error}
      actions={query.isLoadingError ? [retryAction] : []}
    />
  );
}
