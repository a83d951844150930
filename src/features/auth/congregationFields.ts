import { FIELD_RULES } from '../../api/metadata';
import type { Schemas } from '../../api/types';
import type { FieldDefinition } from '../../components/form/FormFields';
import type { Option } from '../../components/OptionSheet';
import { LANGUAGE_NAMES, LANGUAGES, type Locale, type Translate } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { moment } from '../../lib/moment';

export type CongregationInput = Schemas['CongregationInput'];
type Field = FieldDefinition<CongregationInput>;

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const REGIONS = [
  'Africa',
  'America',
  'Arctic',
  'Asia',
  'Atlantic',
  'Australia',
  'Europe',
  'Indian',
  'Pacific',
] as const;

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

function findRegion(timeZone: string): (typeof REGIONS)[number] | undefined {
  return REGIONS.find(region => timeZone.startsWith(`${region}/`));
}

function listTimeZoneOptions(initialTimeZone: string, t: Translate): Option<string>[] {
  const descriptions = new Map(REGIONS.map(region => [region, t(`auth.regions.${region}`)]));
  // The countries' zones exclude former names, such as Europe/Kiev.
  const timeZones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([initialTimeZone, ...timeZones.filter(findRegion).sort()])].map(value => {
    const region = findRegion(value);
    return {
      value,
      label: value.slice(value.lastIndexOf('/') + 1).replace(/_/g, ' '),
      description: region && descriptions.get(region),
    };
  });
}

export function buildDetailFields({ t }: Locale, initialTimeZone: string): Field[] {
  return [
    {
      kind: 'text',
      name: 'name',
      label: t('auth.fields.name'),
      rules: FIELD_RULES.CongregationInput.name,
      input: { autoCapitalize: 'words' },
    },
    {
      kind: 'select',
      name: 'language',
      label: t('auth.fields.language'),
      hint: t('auth.fields.languageHint'),
      options: LANGUAGE_OPTIONS,
    },
    {
      kind: 'select',
      name: 'timeZone',
      label: t('auth.fields.timeZone'),
      options: listTimeZoneOptions(initialTimeZone, t),
    },
  ];
}

export function buildMeetingFields({ t, formatWeekday }: Locale): Field[] {
  const options = WEEKDAYS.map(value => ({ value, label: capitalizeText(formatWeekday(value)) }));
  return [
    { kind: 'select', name: 'midweekDay', label: t('auth.fields.midweekDay'), options },
    { kind: 'time', name: 'midweekTime', label: t('auth.fields.midweekTime') },
    { kind: 'select', name: 'weekendDay', label: t('auth.fields.weekendDay'), options },
    { kind: 'time', name: 'weekendTime', label: t('auth.fields.weekendTime') },
  ];
}
