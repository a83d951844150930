/** Reads a midweek programme from pasted text, in any of the app's languages. */
import type { PartType } from '../../api/types';
import { LANGUAGES, RESOURCES } from '../../i18n';
import { normalizeText } from '../../lib/search';
import { PART_TYPES } from './partTypes';

export const PROGRAMME_SECTIONS = ['treasures', 'ministry', 'living'] as const;
type ProgrammeSection = (typeof PROGRAMME_SECTIONS)[number];

export interface ProgrammePart {
  type: PartType;
  title: string;
  minutes: number;
}

export interface Programme {
  bibleReading: string;
  /** The opening, middle and closing song. */
  songNumbers: (number | null)[];
  parts: ProgrammePart[];
  unrecognizedLines: string[];
}

/** The types that a programme names. The others are inferred from their section. */
const NAMED_TYPES: PartType[] = [
  'spiritual_gems',
  'bible_reading',
  'starting_conversation',
  'following_up',
  'making_disciples',
  'explaining_beliefs',
  'ministry_discussion',
  'local_needs',
  'bible_study',
];

function buildKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}

const TEXTS = LANGUAGES.map(language => RESOURCES[language].schedules);
const listKeys = (type: PartType): string[] => TEXTS.map(texts => buildKey(texts.partTypes[type]));
const TALK_KEYS = [...listKeys('treasures_talk'), ...listKeys('student_talk')];
const COMMENT_KEYS = [...listKeys('opening_comments'), ...listKeys('concluding_comments')];
const SONG_PATTERN = new RegExp(`^(?:${listKeys('song').join('|')})\\s*(?:n[or°º]\\.?\\s*)?(\\d{1,3})\\b`);
const NUMBER_PATTERN = /^\d{1,2}[.)]\s*/;
const MINUTES_PATTERN = /\(\s*(\d{1,3})\s*min[a-z]*\.?\s*\)/i;
/** A book, optionally numbered, followed by chapters or verses: "Isaiah 17-20", "1. Samuel 3:1–21". */
const READING_PATTERN = /^(?:[1-3]\.?\s?)?[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ' ]{1,30}\s\d{1,3}(?:\s?[-–—,:]\s?\d{1,3})*$/;
const MONTH_PATTERN =
  /^(?:jan|feb|mar(?:ch|z|s)|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz]|enero|abril|agosto|diciembre|fevrier|avril|juin|juillet|aout)[a-z]*\s/;

function findSection(key: string): ProgrammeSection | undefined {
  return PROGRAMME_SECTIONS.find(section => TEXTS.some(texts => buildKey(texts.sections[section]) === key));
}

/** Splits at line breaks and bars, and joins a title with the "(10 min.)" that starts its next line. */
function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (const rawLine of text.split(/[\r\n|]+/)) {
    const line = rawLine
      .replace(/[\0\u00ad\u200b]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    const previous = lines.at(-1) ?? '';
    if (line.search(MINUTES_PATTERN) === 0 && previous && !MINUTES_PATTERN.test(previous)) {
      lines[lines.length - 1] = `${previous} ${line}`;
    } else if (line) {
      lines.push(line);
    }
  }
  return lines;
}

function inferType(title: string, detail: string, section: ProgrammeSection): PartType {
  const key = buildKey(title);
  const namedType = NAMED_TYPES.find(type => listKeys(type).includes(key));
  const isTalk = TALK_KEYS.includes(key) || TALK_KEYS.includes(buildKey(detail.split(/[\s.:]/)[0]));
  if (namedType) {
    return namedType === 'explaining_beliefs' && isTalk ? 'explaining_beliefs_talk' : namedType;
  }
  if (section === 'ministry') {
    return isTalk ? 'student_talk' : 'ministry_discussion';
  }
  return section === 'living' ? 'living_part' : 'treasures_talk';
}

/** Reads "4. Following Up (4 min.) House to house." A part that has only its type's name gets no title. */
export function parsePartLine(
  line: string,
  section: ProgrammeSection,
): { part: ProgrammePart; detail: string } {
  const text = line.replace(NUMBER_PATTERN, '');
  const [title, minutes] = text.split(MINUTES_PATTERN);
  const detail = text.slice(title.length).replace(MINUTES_PATTERN, '').trim();
  const type = inferType(title, detail, section);
  const isTypeName = NAMED_TYPES.flatMap(listKeys).concat(TALK_KEYS).includes(buildKey(title));
  const part = {
    type,
    title: isTypeName ? '' : title.trim().replace(/\s*:$/, ''),
    minutes: minutes ? Number(minutes) : PART_TYPES[type].defaultMinutes,
  };
  return { part, detail };
}

function isBibleReading(line: string): boolean {
  const text = normalizeText(line);
  return READING_PATTERN.test(line) && !MONTH_PATTERN.test(text) && !SONG_PATTERN.test(text);
}

/** Returns the section that follows `part` in a programme without headings. */
function getNextSection({ type }: ProgrammePart, section: ProgrammeSection): ProgrammeSection {
  return type === 'bible_reading'
    ? 'ministry'
    : (PROGRAMME_SECTIONS.find(name => name === PART_TYPES[type].section) ?? section);
}

function getSongIndex({ parts, songNumbers }: Programme): number {
  if (parts.some(({ type }) => PART_TYPES[type].section === 'living')) {
    return 2;
  }
  return songNumbers.indexOf(null, parts.length > 0 ? 1 : 0);
}

/** Every line, and any text after a part's minutes, is either used or listed in `unrecognizedLines`. */
export function parseProgramme(text: string): Programme {
  const programme: Programme = {
    bibleReading: '',
    songNumbers: [null, null, null],
    parts: [],
    unrecognizedLines: [],
  };
  let section: ProgrammeSection = 'treasures';

  function addUnrecognizedDetail(detail: string): void {
    if (detail) {
      programme.unrecognizedLines.push(detail);
    }
  }

  for (const line of splitLines(text)) {
    const key = buildKey(line);
    const songNumber = Number(SONG_PATTERN.exec(normalizeText(line))?.[1]);
    const songIndex = getSongIndex(programme);
    const heading = findSection(key);
    if (heading) {
      section = heading;
    } else if (songNumber && programme.songNumbers[songIndex] === null) {
      programme.songNumbers[songIndex] = songNumber;
      section = songIndex > 0 ? 'living' : section;
      addUnrecognizedDetail(parsePartLine(line, section).detail);
    } else if (COMMENT_KEYS.some(commentKey => key.startsWith(commentKey))) {
      // Every meeting already has its opening and concluding comments.
      addUnrecognizedDetail(parsePartLine(line, section).detail);
    } else if (!programme.bibleReading && programme.parts.length === 0 && isBibleReading(line)) {
      programme.bibleReading = line;
    } else if (MINUTES_PATTERN.test(line)) {
      const { part, detail } = parsePartLine(line, section);
      programme.parts.push(part);
      addUnrecognizedDetail(detail);
      section = getNextSection(part, section);
    } else {
      programme.unrecognizedLines.push(line);
    }
  }
  return programme;
}
