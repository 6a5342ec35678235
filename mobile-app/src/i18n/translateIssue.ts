import type { GenericIssue } from 'valibot';

import { i18n } from '.';
import { getRequirement } from '../models/fieldRules';
import { vSignInRequest } from '../services/api/generated/valibot.gen';

// Valibot requests the message before it sets `issue.path`, so the pattern identifies the field.
const EMAIL_PATTERN = String(getRequirement(vSignInRequest.entries.email, 'regex'));

/** The message beside a form field for one of Valibot's validation issues. */
export function translateIssue({ type, input, requirement }: GenericIssue): string {
  if (input === '' || input === undefined || input === null) {
    return i18n.t('errors.fields.required');
  }
  switch (type) {
    case 'min_code_points':
      return i18n.t('errors.minLength', { limit: requirement });
    case 'max_code_points':
      return i18n.t('errors.maxLength', { limit: requirement });
    // Only arrays have `min_length` and `max_length`.
    case 'min_value':
    case 'min_length':
      return i18n.t('errors.minValue', { limit: requirement });
    case 'max_value':
    case 'max_length':
      return i18n.t('errors.maxValue', { limit: requirement });
    case 'regex':
      return i18n.t(String(requirement) === EMAIL_PATTERN ? 'errors.email' : 'errors.characters');
    default:
      return i18n.t('errors.fields.invalid');
  }
}
