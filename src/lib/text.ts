/** Joins the non-empty `details` into one line: "Thu 19:00 · Main hall". */
export function joinDetails(details: (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Keeps a date or a short phrase on one line, with no-break spaces and a word joiner after each en dash. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0').replace(/–/g, '–\u2060');
}
