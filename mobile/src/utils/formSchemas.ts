import { z } from 'zod';

/** Returns a schema that trims typed text before schema checks it. */
export function createTrimmedSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output, string> {
  return z.string().trim().pipe(schema);
}

const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([.,\s]\d{3})+$/;
const DECIMAL_NUMBER = /^-?\d+([.,]\d+)?$/;

/** Parses a number with thousands separators or a decimal comma. Other text gives NaN. */
function parseLocalizedNumber(text: string): number {
  if (GROUPED_INTEGER.test(text)) return Number(text.replace(/[.,\s]/g, ''));
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Returns a schema that converts typed text to a whole number before schema checks it. */
export function createIntegerSchema(schema: z.ZodType<number, number>): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(parseLocalizedNumber).pipe(schema);
}

/** Like createIntegerSchema, but empty text becomes null. */
export function createOptionalIntegerSchema(
  schema: z.ZodType<number | null, number | null>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseLocalizedNumber(text)))
    .pipe(schema);
}
