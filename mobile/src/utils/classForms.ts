import { z } from 'zod';

import type {
  ClassTemplate,
  ClassTemplateUpdateEffect,
  Session,
  UpdateClassTemplateRequest,
  UpdateSessionRequest,
} from '../api/generated';
import {
  zDurationMinutes,
  zLocalTime,
  zName,
  zSessionCapacity,
  zShortText,
  zWeekday,
} from '../api/generated/zod.gen';
import { getChangedFields } from './changedFields';
import { getLocalDate, getLocalTime } from './dates';
import { createIntegerSchema, createTrimmedSchema } from './formSchemas';
import { getDurationMinutes } from './sessions';

/** The fields that a class template and a session have in common. */
const classFormSchema = z.object({
  discipline: zName,
  title: createTrimmedSchema(zShortText),
  room: createTrimmedSchema(zShortText),
  start_time: zLocalTime,
  duration_min: createIntegerSchema(zDurationMinutes),
  capacity: createIntegerSchema(zSessionCapacity),
  instructor_id: z.string().nullable(),
});

export const sessionFormSchema = classFormSchema.extend({ start_date: z.iso.date() });

export const templateFormSchema = classFormSchema
  .extend({
    weekdays: z
      .array(zWeekday)
      .min(1)
      .pipe(z.tuple([zWeekday], zWeekday)),
    first_date: z.iso.date().nullable(),
    last_date: z.iso.date().nullable(),
  })
  .transform(({ weekdays: [weekday, ...additional_weekdays], ...fields }) => ({
    ...fields,
    weekday,
    additional_weekdays,
  }));

export type ClassFormValues = z.input<typeof classFormSchema>;
export type SessionFormValues = z.input<typeof sessionFormSchema>;
export type SessionFormOutput = z.output<typeof sessionFormSchema>;
export type TemplateFormValues = z.input<typeof templateFormSchema>;
export type TemplateFormOutput = z.output<typeof templateFormSchema>;

/** Returns the values of an empty form. A gym's only discipline is preselected. */
export function getNewClassValues(disciplines: string[], instructorId: string): ClassFormValues {
  const [firstDiscipline = ''] = disciplines;
  return {
    discipline: disciplines.length === 1 ? firstDiscipline : '',
    title: '',
    room: '',
    start_time: '18:00',
    duration_min: '60',
    capacity: '20',
    instructor_id: instructorId,
  };
}

function getDetailValues({
  discipline,
  title,
  room,
  capacity,
  instructor_id,
}: ClassTemplate | Session) {
  return {
    discipline,
    title,
    room,
    capacity: String(capacity),
    instructor_id: instructor_id ?? null,
  };
}

export function getSessionFormValues(session: Session): SessionFormValues {
  return {
    ...getDetailValues(session),
    start_date: getLocalDate(session.starts_at),
    start_time: getLocalTime(session.starts_at),
    duration_min: String(getDurationMinutes(session)),
  };
}

export function getTemplateFormValues(template: ClassTemplate): TemplateFormValues {
  return {
    ...getDetailValues(template),
    weekdays: [template.weekday],
    start_time: template.start_time,
    duration_min: String(template.duration_min),
    first_date: template.first_date ?? null,
    last_date: template.last_date ?? null,
  };
}

export function getSessionChanges(
  session: Session,
  values: SessionFormOutput,
): UpdateSessionRequest {
  return getChangedFields(sessionFormSchema.parse(getSessionFormValues(session)), values);
}

export function getTemplateChanges(
  template: ClassTemplate,
  values: TemplateFormOutput,
): UpdateClassTemplateRequest {
  const savedValues = templateFormSchema.parse(getTemplateFormValues(template));
  const { additional_weekdays, ...changes } = getChangedFields(savedValues, values);
  return changes;
}

/** Reports whether the server notifies the people who are booked or waitlisted of changes. */
export function isNotifiedChange(changes: UpdateClassTemplateRequest): boolean {
  const silentFields = ['title', 'capacity', 'first_date', 'last_date'];
  return Object.keys(changes).some((field) => !silentFields.includes(field));
}

/** Reports whether a template edit cancels a session or cannot lower the capacity of one. */
export function requiresConfirmation(effect: ClassTemplateUpdateEffect): boolean {
  return effect.cancelled_session_count > 0 || effect.over_capacity_session_count > 0;
}
