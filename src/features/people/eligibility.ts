import { ENUM_VALUES } from '../../api/metadata';
import type { Eligibility, Profile } from '../../api/types';

const STUDENT: Eligibility[] = [
  'starting_conversation',
  'following_up',
  'making_disciples',
  'explaining_beliefs',
  'assistant',
  'cleaning',
];
const BROTHER: Eligibility[] = [
  ...STUDENT,
  'bible_reading',
  'student_talk',
  'microphone',
  'attendant',
  'platform',
  'sound',
  'video',
];
const APPOINTED: Eligibility[] = [
  'prayer',
  'treasures_talk',
  'spiritual_gems',
  'ministry_discussion',
  'living_part',
  'weekend_chairman',
  'attendant',
  'field_service_conductor',
];
const SERVANT: Eligibility[] = [...APPOINTED, 'bible_study_reader', 'watchtower_reader', 'sound', 'video'];
const ELDER: Eligibility[] = [
  ...APPOINTED,
  'midweek_chairman',
  'counselor',
  'local_needs',
  'bible_study_conductor',
  'public_talk',
  'outgoing_talk',
  'watchtower_conductor',
];

/** What people are usually used for: a starting point that elders then adjust. */
export const ELIGIBILITY_PRESETS = { sister: STUDENT, brother: BROTHER, servant: SERVANT, elder: ELDER };

type PresetName = keyof typeof ELIGIBILITY_PRESETS;

export const PRESET_NAMES = Object.keys(ELIGIBILITY_PRESETS) as PresetName[];

/** Returns undefined if `profile` has neither an appointment nor a gender. */
export function findPresetName({
  privileges,
  gender,
}: Pick<Profile, 'privileges' | 'gender'>): PresetName | undefined {
  if (privileges.includes('elder')) {
    return 'elder';
  }
  if (privileges.includes('ministerial_servant')) {
    return 'servant';
  }
  return gender ? ({ male: 'brother', female: 'sister' } as const)[gender] : undefined;
}

function sliceEligibility(first: Eligibility, last: Eligibility): Eligibility[] {
  const values = ENUM_VALUES.Eligibility;
  return values.slice(values.indexOf(first), values.indexOf(last) + 1);
}

/** Every eligibility value, under the heading that screens list it by. */
export const ELIGIBILITY_AREAS = [
  { name: 'midweek', values: sliceEligibility('midweek_chairman', 'bible_study_reader') },
  { name: 'weekend', values: sliceEligibility('weekend_chairman', 'watchtower_reader') },
  { name: 'duties', values: sliceEligibility('attendant', 'field_service_conductor') },
] as const;
