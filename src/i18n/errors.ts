import type { ErrorInfo } from '../api/errors';
import { i18n, type Locale, RESOURCES } from '.';

const SECTIONS = Object.keys(RESOURCES.en);

/** Translates `error.code`, which any section of the translations can list under `errors`. */
export function translateError(error: ErrorInfo, locale: Locale): string {
  const keys = [...SECTIONS.map(section => `${section}.errors.${error.code}`), 'common.errors.unknown'];
  const { count } = error.details;
  return i18n.t(keys, {
    lng: locale.language,
    replace: error.details,
    ...(typeof count === 'number' && { count }),
  });
}
