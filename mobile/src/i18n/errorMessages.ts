import type { z } from 'zod';

import { getErrorCode } from '../api/apiError';
import type { FieldErrorCode } from '../api/generated';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'errors');

/** Returns the translated message for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return t(`codes.${getErrorCode(error) ?? 'internal_error'}`);
}

/** Returns the translated message for a field error reported by the server. */
export function getFieldErrorMessage(code: FieldErrorCode): string {
  return t(`fields.${code}`);
}

function getLimitKind(origin: string): 'Length' | 'Items' | 'Value' {
  if (origin === 'string') return 'Length';
  return origin === 'array' ? 'Items' : 'Value';
}

/** Returns the translated message for a zod issue whose schema defines no message. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('fields.required');
  }
  switch (issue.code) {
    case 'too_small':
      return t(`validation.min${getLimitKind(issue.origin)}`, { limit: String(issue.minimum) });
    case 'too_big':
      return t(`validation.max${getLimitKind(issue.origin)}`, { limit: String(issue.maximum) });
    case 'invalid_format':
      return issue.format === 'email' ? t('validation.email') : t('fields.invalid');
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.integer');
      return issue.expected === 'number' ? t('validation.number') : t('fields.invalid');
    default:
      return t('fields.invalid');
  }
}
