import { parseProgramme } from './programmeParser';

const PROGRAMMES = {
  English: `JANUARY 11-17 | ISAIAH 17-20
    Song 12 and Prayer | Opening Comments (1 min.)
    TREASURES FROM GOD'S WORD
    1. Comfort That Lasts
    (10 min.)
    2. Spiritual Gems (10 min.)
    3. Bible Reading (4 min.)
    APPLY YOURSELF TO THE FIELD MINISTRY
    4. Following Up (4 min.)
    5. Talk (5 min.)
    LIVING AS CHRISTIANS
    Song 90
    6. Newcomers (15 min.)
    7. Congregation Bible Study (30 min.)
    Concluding Comments (3 min.) | Song 151 and Prayer`,
  German: `11.-17. Januar\r\nJesaja 17-20\r\nLied 12 und Gebet\r\n1. Trost, der bleibt (10 Min.)
    2. Nach geistigen Schätzen graben (10 Min.)\n3. Bibellesung (4 Min.)\n4. Interesse fördern (4 Min.)
    5. Vortrag (5 Min.)\nLied 90\n6. Neue (15 Min.)\n7. Versammlungsbibelstudium (30 Min.)\nLied 151 und Gebet`,
  Spanish: `11-17 de enero\nIsaías 17-20\nCanción 12 y oración\n1. Consuelo (10 mins.)
    2. Busquemos perlas escondidas (10 mins.)\n3. Lectura de la Biblia (4 mins.)\nSEAMOS MEJORES MAESTROS
    4. Haga revisitas (4 mins.)\n5. Discurso (5 mins.)\nCanción 90\n6. Los nuevos (15 mins.)
    7. Estudio bíblico de la congregación (30 mins.)\nPalabras de conclusión (3 mins.) | Canción 151 y oración`,
  French: `11-17 janvier\nIsaïe 17-20\nCantique no 12 et prière\n1. Réconfort (10\u00a0min)
    2. Perles spirituelles (10 min)\n3. Lecture de la Bible (4 min)\n4. Entretiens l'intérêt (4 min)
    5. Discours (5 min)\nVIE CHRÉTIENNE\nCantique 90\n6. Les nouveaux (15 min)
    7. Étude biblique de l’assemblée (30 min)\nCantique 151 et prière`,
};

describe.each(Object.entries(PROGRAMMES))('a programme in %s', (_language, text) => {
  const programme = parseProgramme(text);

  it('gives each part its type and minutes', () => {
    expect(programme.parts.map(({ type, minutes }) => `${type} ${minutes}`)).toEqual([
      'treasures_talk 10',
      'spiritual_gems 10',
      'bible_reading 4',
      'following_up 4',
      'student_talk 5',
      'living_part 15',
      'bible_study 30',
    ]);
  });

  it('gives the songs and the Bible reading', () => {
    expect(programme).toMatchObject({
      songNumbers: [12, 90, 151],
      bibleReading: expect.stringMatching(/^[IJ].* 17-20$/),
    });
  });

  it('lists only the date line as unrecognized', () => {
    expect(programme.unrecognizedLines).toEqual([expect.stringContaining('11')]);
  });
});

it('keeps a typed title and leaves out a type’s own name', () => {
  const { parts } = parseProgramme('1. “Łukasz” <b>& Co</b> (10 min.)\n2. Spiritual Gems (10 min.)');

  expect(parts.map(part => part.title)).toEqual(['“Łukasz” <b>& Co</b>', '']);
});

it('lists the text after a part’s minutes as unrecognized', () => {
  expect(parseProgramme('4. Following Up\n(4 min.) House to house.').unrecognizedLines).toEqual([
    'House to house.',
  ]);
});

it.each([
  ['Talk. Theme: hope', 'explaining_beliefs_talk'],
  ['Demonstration.', 'explaining_beliefs'],
])('reads Explaining Your Beliefs followed by "%s"', (detail, expectedType) => {
  expect(parseProgramme(`6. Explaining Your Beliefs (5 min.) ${detail}`).parts[0].type).toBe(expectedType);
});

it('does not take a word that starts like "talk" for a talk', () => {
  const { parts } = parseProgramme(
    '3. Bible Reading (4 min.)\n4. Love People (7 min.) Talking points follow.',
  );

  expect(parts[1].type).toBe('ministry_discussion');
});

it.each([
  '1 Samuel 3–5',
  '1. Könige 8',
  'Mark 1, 2',
  'Song of Solomon 1-2',
  'Psalm 119:1-56',
  'Ésaïe 40',
  'Ézéchiel 1-3',
])('reads "%s" as the Bible reading', line => expect(parseProgramme(line).bibleReading).toBe(line));

it('reads a numbered part that starts with "Song" as a part', () => {
  expect(parseProgramme('1. Song 23 and What It Teaches (10 min.)').parts).toHaveLength(1);
});

it('lists a fourth song as unrecognized', () => {
  expect(parseProgramme('Song 1\nSong 2\nSong 3\nSong 4').unrecognizedLines).toEqual(['Song 4']);
});

it('lists a part that shares a line with the comments', () => {
  const line = 'Opening Comments (1 min.) 1. Comfort (10 min.)';

  expect(parseProgramme(line).unrecognizedLines).toEqual(['1. Comfort (10 min.)']);
});

it('reads a song that shares a line with the comments', () => {
  expect(parseProgramme('Song 12 and Prayer Opening Comments (1 min.)')).toMatchObject({
    songNumbers: [12, null, null],
    unrecognizedLines: [],
  });
});
