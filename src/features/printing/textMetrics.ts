import { sumBy } from '../../lib/collections';

/** Advance widths in em: the wider of Roboto Regular and Medium, rounded up to a fortieth. */
const CHARACTERS_BY_WIDTH: [number, string][] = [
  [0.175, "'"],
  [0.225, ',’'],
  [0.25, ' \t\u00A0;|'],
  [0.275, '!:[]ijl'],
  [0.3, '.I·ł'],
  [0.325, '"`'],
  [0.35, '()-t{}'],
  [0.375, 'fr'],
  [0.425, '/\\'],
  [0.45, '*^'],
  [0.475, '_'],
  [0.5, '?vy'],
  [0.525, '<>cksxz'],
  [0.55, 'LaeŁ'],
  [0.575, '$+0123456789=EFJbdghnopquø'],
  [0.625, '#STYZß'],
  [0.65, '&BKPRVX'],
  [0.675, 'ACDU–'],
  [0.7, 'GOQ~'],
  [0.725, 'HN'],
  [0.75, '%'],
  [0.775, 'w'],
  [0.85, 'æ'],
  [0.875, 'M'],
  [0.9, '@Wm'],
  [0.925, 'œ'],
];

const WIDTHS = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) => [...characters].map(character => [character, width])),
);

/** An accented letter is as wide as its base letter. Other alphabets get a generous guess. */
function getCharacterWidth(character: string): number {
  const isAlphabetic = character < '\u0530';
  return WIDTHS.get(character) ?? WIDTHS.get(character.normalize('NFD')[0]) ?? (isAlphabetic ? 0.72 : 1);
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width * fontSize;
}

function countWrappedLines(text: string, boxWidth: number, fontSize: number): number {
  const spaceWidth = estimateTextWidth(' ', fontSize);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (lineWidth > 0 && lineWidth + wordWidth > boxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    // A word that is wider than the box breaks anywhere.
    lineCount += Math.floor(wordWidth / boxWidth);
    lineWidth += (wordWidth % boxWidth) + spaceWidth;
  }
  return lineCount;
}

/**
 * Estimates the lines that `text` takes in a box of `boxWidth` points, erring towards too many. A newline
 * is a line break. A tab is a space at which a line that is too wide breaks first.
 */
export function countLines(text: string, boxWidth: number, fontSize: number): number {
  return sumBy(text.split('\n'), line =>
    estimateTextWidth(line, fontSize) <= boxWidth
      ? 1
      : sumBy(line.split('\t'), segment => countWrappedLines(segment, boxWidth, fontSize)),
  );
}
