import { z } from 'zod';

/** Returns a schema that trims typed text before schema checks it. */
export function createTrimmedSchema<Output>(schema: z.ZodType<Output, string>) {
  return z.string().trim().pipe(schema);
}

/** Parses a whole number that may have thousands separators. Other text gives NaN. */
function parseInteger(text: string): number {
  const isInteger = /^-?(\d+|\d{1,3}([.,\s]\d{3})+)$/.test(text);
  return isInteger ? Number(text.replace(/[.,\s]/g, '')) : NaN;
}

/** Returns a schema that converts typed text to a whole number before schema checks it. */
export function createIntegerSchema(schema: z.ZodType<number, number>) {
  return z.string().trim().min(1).transform(parseInteger).pipe(schema);
}

/** Like createIntegerSchema, but empty text becomes null. */
export function createOptionalIntegerSchema(schema: z.ZodType<number | null, number | null>) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseInteger(text)))
    .pipe(schema);
}
