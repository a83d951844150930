/** Joins the non-empty `details` into one line: "Thu 19:00 · Main hall". */
export function joinDetails(details: (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Replaces spaces with no-break spaces, so that a date or a short phrase stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
