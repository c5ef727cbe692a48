import { z } from 'zod';

import { getValidationMessage } from '../../src/i18n/errorMessages';
import { createIntegerSchema, createOptionalIntegerSchema } from '../../src/utils/formSchemas';

const capacity = z.int().min(1).max(10_000);

test.each([' 1200 ', '1,200', '1.200', '1 200'])('"%s" is read as 1200', (text) => {
  expect(createIntegerSchema(capacity).parse(text)).toBe(1200);
});

test.each([
  ['', 'Fill in this field'],
  ['twelve', 'Enter a number'],
  ['1,5', 'Enter a whole number'],
  ['0', 'Enter 1 or more'],
  ['10001', 'Enter 10000 or less'],
])('"%s" is rejected with "%s"', (text, expected) => {
  const result = createIntegerSchema(capacity).safeParse(text, { error: getValidationMessage });

  expect(result.error?.issues[0]?.message).toBe(expected);
});

test('blank text is null in an optional field', () => {
  expect(createOptionalIntegerSchema(capacity.nullable()).parse(' ')).toBeNull();
});
