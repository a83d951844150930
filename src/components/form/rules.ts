import type { Translate } from '../../i18n';

/** The limits of one input. `FIELD_RULES` holds the server's, generated from the OpenAPI file. */
export interface FieldRules {
  isRequired?: boolean;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

/** Returns the message for the first rule that `value` breaks. */
export function checkRules(value: unknown, rules: FieldRules, t: Translate): string | undefined {
  const { minLength = 0, maxLength = Infinity, minimum = 0, maximum = Number.MAX_SAFE_INTEGER } = rules;
  if (typeof value === 'number') {
    return value >= minimum && value <= maximum
      ? undefined
      : t('common.validation.range', { minimum, maximum });
  }
  const length =
    typeof value === 'string'
      ? [...value.trim()].length
      : Array.isArray(value)
        ? value.length
        : Number(value !== null);
  if (length === 0 && (rules.isRequired || minLength > 0)) {
    return t('common.validation.required');
  }
  return length > maxLength ? t('common.validation.tooLong', { maxLength }) : undefined;
}
