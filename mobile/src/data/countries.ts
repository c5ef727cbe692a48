import countryNames from './countryNames.json';

type CountryLanguage = keyof typeof countryNames;

export interface Country {
  code: string;
  name: string;
}

/** Returns the name of the ISO 3166 countryCode in language, or the code when it is unknown. */
export function getCountryName(countryCode: string, language: CountryLanguage): string {
  const namesByCode: Record<string, string> = countryNames[language];
  return namesByCode[countryCode] ?? countryCode;
}

/** Returns all countries, sorted by their names in language. */
export function listCountries(language: CountryLanguage): Country[] {
  const collator = new Intl.Collator(language);
  return Object.entries(countryNames[language])
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
