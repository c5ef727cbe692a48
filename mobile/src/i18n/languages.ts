import type { Language } from '../api/generated';

export const LANGUAGES: readonly Language[] = ['en', 'de', 'pt-BR'];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  'pt-BR': 'Português (Brasil)',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Returns the first supported language among the BCP 47 languageTags, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}
