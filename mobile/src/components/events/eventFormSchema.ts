import type { z } from 'zod';

import type { Event } from '../../api/generated';
import { zCreateEventRequest, zLongText, zName, zShortText } from '../../api/generated/zod.gen';
import { getFieldErrorMessage } from '../../i18n/errorMessages';
import { addDaysToDate, getLocalDate, getLocalTime, type LocalDate } from '../../utils/dates';
import { createOptionalIntegerSchema, createTrimmedSchema } from '../../utils/formSchemas';

const DEFAULT_DAYS_AHEAD = 7;

export const eventFormSchema = zCreateEventRequest
  .extend({
    title: createTrimmedSchema(zName),
    description: createTrimmedSchema(zLongText),
    price_note: createTrimmedSchema(zShortText),
    capacity: createOptionalIntegerSchema(zCreateEventRequest.shape.capacity.unwrap()),
  })
  .superRefine(({ start_date, start_time, end_date, end_time }, context) => {
    if (`${end_date} ${end_time}` > `${start_date} ${start_time}`) return;
    context.addIssue({
      code: 'custom',
      path: [end_date === start_date ? 'end_time' : 'end_date'],
      message: getFieldErrorMessage('before_start'),
    });
  });

type EventFormValues = z.input<typeof eventFormSchema>;

export function getNewEventValues(today: LocalDate): EventFormValues {
  const date = addDaysToDate(today, DEFAULT_DAYS_AHEAD);
  return {
    type: 'seminar',
    title: '',
    description: '',
    price_note: '',
    start_date: date,
    start_time: '11:00',
    end_date: date,
    end_time: '13:00',
    capacity: '',
    is_open: false,
  };
}

export function getEventValues(event: Event): EventFormValues {
  return {
    type: event.type,
    title: event.title,
    description: event.description,
    price_note: event.price_note,
    start_date: getLocalDate(event.starts_at),
    start_time: getLocalTime(event.starts_at),
    end_date: getLocalDate(event.ends_at),
    end_time: getLocalTime(event.ends_at),
    capacity: event.capacity?.toString() ?? '',
    is_open: event.is_open,
  };
}
