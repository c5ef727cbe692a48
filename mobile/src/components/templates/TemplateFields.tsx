import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/useFormField';
import { useGymDate } from '../../hooks/useGymDate';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import type { TemplateFormOutput, TemplateFormValues } from '../../utils/classForms';
import { FieldRow, MIN_DATE_FIELD_WIDTH } from '../form/FieldRow';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { Button, Row } from '../ui';
import { ClassFields } from './ClassFields';
import { WeekdayField } from './WeekdayField';

export type TemplateForm = SchemaForm<TemplateFormValues, TemplateFormOutput>;

interface TemplateFieldsProps {
  form: TemplateForm;
  gymId: string;
  instructorName: string | undefined;
  /** A new template can be created for several weekdays at once. */
  isNew?: boolean;
  /** Shown under the main fields. */
  preview?: ReactNode;
}

export function TemplateFields({
  form,
  gymId,
  instructorName,
  isNew = false,
  preview,
}: TemplateFieldsProps): ReactNode {
  const weekdayField = useFormField(form.control, 'weekdays');
  return (
    <FormProvider {...form}>
      <ClassFields
        gymId={gymId}
        instructorName={instructorName}
        dayField={<WeekdayField {...weekdayField} isMultiple={isNew} />}
      />
      {preview}
      <DateRangeFields form={form} gymId={gymId} />
    </FormProvider>
  );
}

/** The optional first and last dates, behind a link while neither is set. */
function DateRangeFields({
  form: { control },
  gymId,
}: Pick<TemplateFieldsProps, 'form' | 'gymId'>): ReactNode {
  const { t } = useTranslation('templates');
  const today = useGymDate(gymId);
  const [firstDate, lastDate] = useWatch({ control, name: ['first_date', 'last_date'] });
  const [isExpanded, setIsExpanded] = useState(Boolean(firstDate ?? lastDate));

  if (!isExpanded) {
    return (
      <Row>
        <Button
          variant="link"
          icon="calendar-outline"
          label={t('fields.setDates')}
          onPress={() => setIsExpanded(true)}
        />
      </Row>
    );
  }
  return (
    <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
      <FormDateTimeField
        isClearable
        control={control}
        name="first_date"
        mode="date"
        label={t('fields.firstDate')}
        placeholder={t('fields.noFirstDate')}
        minimumDate={today}
      />
      <FormDateTimeField
        isClearable
        control={control}
        name="last_date"
        mode="date"
        label={t('fields.lastDate')}
        placeholder={t('fields.noLastDate')}
        minimumDate={firstDate && firstDate > today ? firstDate : today}
      />
    </FieldRow>
  );
}
