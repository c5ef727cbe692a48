import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateGymClosure } from '../../api/closures';
import { zCreateGymClosureRequest } from '../../api/generated/zod.gen';
import { ClosurePreview } from '../../components/closures/ClosurePreview';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FieldRow, MIN_DATE_FIELD_WIDTH } from '../../components/form/FieldRow';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui';
import { useFormField } from '../../hooks/useFormField';
import { useGymDate } from '../../hooks/useGymDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { addDaysToDate, type LocalDate } from '../../utils/dates';
import { createTrimmedSchema } from '../../utils/formSchemas';

const MAX_CLOSURE_DAY_COUNT = 366;

const schema = zCreateGymClosureRequest.extend({
  reason: createTrimmedSchema(zCreateGymClosureRequest.shape.reason),
});

export function CreateClosureScreen({
  navigation,
  route,
}: RootScreenProps<'CreateClosure'>): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation('closures');
  const today = useGymDate(gymId);
  const createMutation = useCreateGymClosure(gymId);
  const form = useSchemaForm({
    schema,
    defaultValues: { first_date: '', last_date: '', reason: '' },
    fieldsByErrorCode: { closure_overlap: 'first_date' },
    onSubmit: async (values) => {
      await createMutation.mutateAsync(values);
      showSuccessToast(t('create.done'));
      navigation.goBack();
    },
  });
  const firstDate = useFormField(form.control, 'first_date');
  const lastDate = useFormField(form.control, 'last_date');
  const earliestLastDate = firstDate.value || today;

  /** Keeps the range valid, so that a one-day closure takes a single date. */
  function changeFirstDate(date: LocalDate): void {
    firstDate.onChange(date);
    if (lastDate.value < date) lastDate.onChange(date);
  }

  return (
    <Screen
      layout="form"
      title={t('create.title')}
      footer={<SubmitButton form={form} label={t('create.submit')} />}
    >
      <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
        <DateTimeField
          {...firstDate}
          mode="date"
          label={t('create.firstDate')}
          minimumDate={today}
          onChange={changeFirstDate}
        />
        <DateTimeField
          {...lastDate}
          mode="date"
          label={t('create.lastDate')}
          minimumDate={earliestLastDate}
          maximumDate={addDaysToDate(earliestLastDate, MAX_CLOSURE_DAY_COUNT - 1)}
        />
      </FieldRow>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('create.reason')}
        placeholder={t('create.reasonPlaceholder')}
        hint={t('create.reasonHint')}
        returnKeyType="done"
      />
      {!firstDate.error && !lastDate.error && (
        <ClosurePreview gymId={gymId} firstDate={firstDate.value} lastDate={lastDate.value} />
      )}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
