import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGymDate } from '../../hooks/useGymDate';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import type { SessionFormOutput, SessionFormValues } from '../../utils/classForms';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { ClassFields } from '../templates/ClassFields';

interface SessionFieldsProps {
  form: SchemaForm<SessionFormValues, SessionFormOutput>;
  gymId: string;
  instructorName: string | undefined;
}

export function SessionFields({ form, gymId, instructorName }: SessionFieldsProps): ReactNode {
  const { t } = useTranslation('templates');
  const today = useGymDate(gymId);
  const dateField = (
    <FormDateTimeField
      control={form.control}
      name="start_date"
      mode="date"
      label={t('fields.date')}
      minimumDate={today}
    />
  );
  return (
    <FormProvider {...form}>
      <ClassFields gymId={gymId} instructorName={instructorName} dayField={dateField} />
    </FormProvider>
  );
}
