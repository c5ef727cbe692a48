/** Joins the non-empty `details` with a middle dot, as in "19:30 · Rafael Costa". */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
