import { z } from 'zod';

import {
  zAwardRanksRequest,
  zBelt,
  zClassCount,
  zName,
  zRankColor,
  zRankDefinition,
  zRankSystemRequest,
  zShortText,
} from '../../api/generated/zod.gen';
import { createIntegerSchema, createTrimmedSchema } from '../../utils/formSchemas';

const awardDetailsSchema = z.object({
  awarded_on: zAwardRanksRequest.shape.awarded_on,
  note: createTrimmedSchema(zAwardRanksRequest.shape.note.unwrap()),
});

export const awardFormSchema = awardDetailsSchema.extend({
  belt: zBelt,
  earlier_class_count: createIntegerSchema(zClassCount),
});

export const gradingFormSchema = awardDetailsSchema.extend({
  awards: z.array(z.object({ user_id: z.string(), belt: zBelt })),
});

export const rankSystemFormSchema = zRankSystemRequest.extend({
  name: createTrimmedSchema(zShortText),
});

export const rankFormSchema = zRankDefinition.extend({
  name: createTrimmedSchema(zName),
  secondary_color: zRankColor.nullable().transform((color) => color ?? undefined),
  required_class_count: createIntegerSchema(zClassCount),
  required_day_count: createIntegerSchema(zRankDefinition.shape.required_day_count),
});
