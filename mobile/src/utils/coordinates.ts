import type { Language } from '../api/generated';

export type Axis = 'lat' | 'lng';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([+\-−–])?${NUMBER}(?:[°º]\s*(?:${NUMBER}['′’]\s*(?:${NUMBER}["″”])?)?)?\s*([A-Z])?$`,
);
const MAP_LINK_PATTERN = /[@=:](-?\d+\.\d+),(-?\d+\.\d+)/;
const DEGREE_SIGN_PATTERN = /[°º]/;

const LATITUDE_SIGNS: Record<string, number> = { N: 1, S: -1 };
/** O is east in German (Ost) and west in Portuguese (oeste). */
const LONGITUDE_SIGNS: Record<Language, Record<string, number>> = {
  en: { E: 1, W: -1 },
  de: { E: 1, W: -1, O: 1 },
  'pt-BR': { E: 1, W: -1, L: 1, O: -1 },
};

/** Parses "52.52", "52,52", "52.52° N" or 52°31'12"N. Other text gives NaN. */
export function parseCoordinate(text: string, axis: Axis, language: Language): number {
  const match = COORDINATE_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return NaN;

  const [, sign, degreeText, minuteText, secondText, hemisphere] = match;
  const minutes = parseDecimal(minuteText);
  const seconds = parseDecimal(secondText);
  if (minutes >= 60 || seconds >= 60 || (sign && hemisphere)) return NaN;

  const degrees = parseDecimal(degreeText) + minutes / 60 + seconds / 3600;
  if (!hemisphere) return sign && sign !== '+' ? -degrees : degrees;
  const hemisphereSigns = axis === 'lat' ? LATITUDE_SIGNS : LONGITUDE_SIGNS[language];
  return degrees * (hemisphereSigns[hemisphere] ?? NaN);
}

/** Splits "52.52, 13.405" or a map link into its two texts. Returns null for anything else. */
export function splitCoordinatePair(text: string, language: Language): Record<Axis, string> | null {
  const [, linkLat, linkLng] = MAP_LINK_PATTERN.exec(text) ?? [];
  if (linkLat && linkLng) return { lat: linkLat, lng: linkLng };

  const pairText = text.replace(/[()]/g, '').trim();
  // The comma of "52,52" is a decimal comma.
  if (COORDINATE_PATTERN.test(pairText.toUpperCase())) return null;

  for (const separator of pairText.matchAll(/[\s,;]+/g)) {
    const lat = pairText.slice(0, separator.index);
    const lng = pairText.slice(separator.index + separator[0].length);
    const isPair =
      !Number.isNaN(parseCoordinate(lat, 'lat', language)) &&
      !Number.isNaN(parseCoordinate(lng, 'lng', language)) &&
      // "52° 31" is the start of one coordinate with minutes.
      DEGREE_SIGN_PATTERN.test(lat) === DEGREE_SIGN_PATTERN.test(lng);
    if (isPair) return { lat, lng };
  }
  return null;
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}
