import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateEventRequest, Event } from '../../api/generated';
import { zEventType } from '../../api/generated/zod.gen';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import { getCurrentTime } from '../../store/clockStore';
import { addDaysToDate, countDaysBetween, toLocalDate, type LocalDate } from '../../utils/dates';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow, MIN_DATE_FIELD_WIDTH } from '../form/FieldRow';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { Banner, IconTile, RowGroup, Screen, SelectField, SwitchRow } from '../ui';
import { eventFormSchema, getEventValues, getNewEventValues } from './eventFormSchema';
import { EVENT_TYPE_ICONS } from './EventTypeLabel';

interface EventFormProps {
  /** The event to edit. Without it, the form creates one. */
  event?: Event;
  onSave: (request: CreateEventRequest) => Promise<unknown>;
}

export function EventForm({ event, onSave }: EventFormProps): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: eventFormSchema,
    defaultValues: event ? getEventValues(event) : getNewEventValues(toLocalDate(getCurrentTime())),
    fieldsByErrorCode: { capacity_below_booked: 'capacity' },
    onSubmit: async (request) => {
      await onSave(request);
      showSuccessToast(t('form.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const typeField = useFormField(control, 'type');
  const startDateField = useFormField(control, 'start_date');
  const isOpenField = useFormField(control, 'is_open');
  const signupCount = event?.signup_count ?? 0;

  /** Moves the end date by the same number of days. */
  function changeStartDate(startDate: LocalDate): void {
    const dayCount = countDaysBetween(startDateField.value, startDate);
    form.setValue('end_date', addDaysToDate(form.getValues('end_date'), dayCount));
    startDateField.onChange(startDate);
  }

  return (
    <Screen
      layout="form"
      title={event ? t('form.editTitle') : t('form.createTitle')}
      footer={
        <SubmitButton
          form={form}
          label={event ? t('common:actions.saveChanges') : t('form.publish')}
        />
      }
    >
      <SelectField
        {...typeField}
        label={t('form.type')}
        options={zEventType.options.map((type) => ({
          value: type,
          label: t(`types.${type}`),
          icon: EVENT_TYPE_ICONS[type],
        }))}
      />
      <FormTextField control={control} name="title" label={t('form.title')} returnKeyType="done" />
      <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
        <DateTimeField
          {...startDateField}
          mode="date"
          label={t('form.startDate')}
          onChange={changeStartDate}
        />
        <FormDateTimeField
          control={control}
          name="start_time"
          mode="time"
          label={t('form.startTime')}
        />
      </FieldRow>
      <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
        <FormDateTimeField
          control={control}
          name="end_date"
          mode="date"
          label={t('form.endDate')}
          minimumDate={startDateField.value}
        />
        <FormDateTimeField
          control={control}
          name="end_time"
          mode="time"
          label={t('form.endTime')}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="capacity"
        label={t('form.capacity')}
        placeholder={t('spots.unlimited')}
        inputMode="numeric"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="price_note"
        label={t('form.price')}
        placeholder={t('form.pricePlaceholder')}
        returnKeyType="done"
      />

      <RowGroup>
        <SwitchRow
          title={t('form.isOpen')}
          subtitle={t('form.isOpenHint')}
          leading={<IconTile icon="earth" tone="teal" />}
          value={isOpenField.value}
          onValueChange={isOpenField.onChange}
        />
      </RowGroup>
      {signupCount > 0 && event?.is_open && !isOpenField.value && (
        <Banner tone="warning" message={t('form.guestsWarning')} />
      )}
      <FormTextField multiline control={control} name="description" label={t('form.description')} />
      {signupCount > 0 && <Banner message={t('form.attendeesNote', { count: signupCount })} />}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
