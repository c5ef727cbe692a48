import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGymMembership } from '../../api/memberships';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormField } from '../../hooks/useFormField';
import type { ClassFormValues } from '../../utils/classForms';
import { FieldRow } from '../form/FieldRow';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { FormTextField } from '../form/FormTextField';
import { SelectField } from '../ui';
import { DurationField } from './DurationField';
import { InstructorField } from './InstructorField';

interface ClassFieldsProps {
  gymId: string;
  /** The name of the form's initial instructor, shown until the gym's instructors load. */
  instructorName: string | undefined;
  /** The weekdays of a template or the date of a session. */
  dayField: ReactNode;
}

/** The fields that a class template and a session have in common. It needs a FormProvider. */
export function ClassFields({ gymId, instructorName, dayField }: ClassFieldsProps): ReactNode {
  const { t } = useTranslation('templates');
  const { formatDiscipline } = useFormatters();
  const { control } = useFormContext<ClassFormValues>();
  const disciplineField = useFormField(control, 'discipline');
  const instructorField = useFormField(control, 'instructor_id');
  const durationField = useFormField(control, 'duration_min');
  const gymDisciplines = useGymMembership(gymId)?.gym.disciplines ?? [];

  // A class keeps its discipline after the gym has removed that discipline from its profile.
  const disciplines = [...new Set([...gymDisciplines, disciplineField.value])].filter(Boolean);

  return (
    <>
      <SelectField
        {...disciplineField}
        label={t('fields.discipline')}
        error={disciplineField.error && t('fields.disciplineRequired')}
        options={disciplines.map((value) => ({ value, label: formatDiscipline(value) }))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        returnKeyType="done"
      />
      {dayField}
      <FieldRow>
        <FormDateTimeField
          control={control}
          name="start_time"
          mode="time"
          label={t('fields.startTime')}
        />
        <DurationField {...durationField} />
      </FieldRow>
      <InstructorField {...instructorField} gymId={gymId} placeholder={instructorName} />
      <FieldRow>
        <FormTextField
          control={control}
          name="capacity"
          label={t('fields.capacity')}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="room"
          label={t('fields.room')}
          returnKeyType="done"
        />
      </FieldRow>
    </>
  );
}
