import type { $ZodRawIssue } from 'zod/v4/core';

import { i18n } from '.';

/** The message beside a form field for one of zod's validation issues. */
export function translateIssue(issue: $ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return i18n.t('errors.fields.required');
  }
  if (issue.code === 'too_small') {
    return i18n.t(issue.origin === 'string' ? 'errors.minLength' : 'errors.minValue', {
      limit: issue.minimum,
    });
  }
  if (issue.code === 'too_big') {
    return i18n.t(issue.origin === 'string' ? 'errors.maxLength' : 'errors.maxValue', {
      limit: issue.maximum,
    });
  }
  if (issue.code === 'invalid_format' && issue.path?.at(-1) === 'email') {
    return i18n.t('errors.email');
  }
  if (issue.code === 'invalid_format' && issue.format === 'regex') {
    return i18n.t('errors.characters');
  }
  return i18n.t('errors.fields.invalid');
}
