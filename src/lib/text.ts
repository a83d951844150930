/** Joins the non-empty `details` into one line: "Thu 19:00 · Main hall". */
export function joinDetails(details: (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
