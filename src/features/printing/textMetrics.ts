/** In em: upper bounds for Roboto Medium's letters by class, and a full em for other scripts. */
function getCharacterWidth(character: string): number {
  if (" .,:;'’|!iIjl".includes(character)) {
    return 0.28;
  }
  if ('frt()/-·'.includes(character)) {
    return 0.39;
  }
  if ('mwMW@%æÆœŒ'.includes(character)) {
    return 0.89;
  }
  if (character > '\u024F') {
    return character < '\u0530' ? 0.72 : 1;
  }
  return character === character.toLowerCase() ? 0.57 : 0.69;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width * fontSize;
}

/** Estimates the lines that `text` takes in a box of `boxWidth` points. It errs towards too many. */
export function countLines(text: string, boxWidth: number, fontSize: number): number {
  if (text.length * fontSize <= boxWidth) {
    return 1;
  }
  const spaceWidth = estimateTextWidth(' ', fontSize);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(/\s+/)) {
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
