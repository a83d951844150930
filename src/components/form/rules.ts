import type { Translate } from '../../i18n';

/** The limits of one input. `FIELD_RULES` holds the server's, generated from the OpenAPI file. */
export interface FieldRules {
  isRequired?: boolean;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

/** Counts the code points of a text, as the server does. A chosen value counts as 1. */
function getLength(value: unknown): number {
  if (typeof value === 'string') {
    return [...value.trim()].length;
  }
  if (Array.isArray(value)) {
    return value.length;
  }
  return value === null ? 0 : 1;
}

/** An empty `email` is valid; `isRequired` rejects it. */
export function checkEmail(email: string, t: Translate): string | undefined {
  return /^([^@\s]+@[^@\s]+\.[^@\s]+)?$/.test(email.trim()) ? undefined : t('common.validation.email');
}

/** Returns the message for the first rule that `value` breaks. */
export function checkRules(value: unknown, rules: FieldRules, t: Translate): string | undefined {
  const { minLength = 0, maxLength = Infinity, minimum = 0, maximum = Number.MAX_SAFE_INTEGER } = rules;
  if (typeof value === 'number') {
    return value >= minimum && value <= maximum
      ? undefined
      : t('common.validation.range', { minimum, maximum });
  }
  const length = getLength(value);
  if (length === 0 && (rules.isRequired || minLength > 0)) {
    return t('common.validation.required');
  }
  return length > maxLength ? t('common.validation.tooLong', { maxLength }) : undefined;
}
