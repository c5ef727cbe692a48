const SEPARATOR = ' · ';

/** Joins the non-empty `details` with a middle dot, as in "19:30 · Rafael Costa". */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(SEPARATOR);
}

/** Replaces the middle separator of a `joinDetails` result with a line break. */
export function breakDetails(text: string): string {
  const details = text.split(SEPARATOR);
  if (details.length === 1) return text;
  const breakIndex = Math.ceil(details.length / 2);
  const lines = [details.slice(0, breakIndex), details.slice(breakIndex)];
  return lines.map((line) => line.join(SEPARATOR)).join('\n');
}
