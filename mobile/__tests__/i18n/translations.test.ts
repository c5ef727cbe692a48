import { zErrorCode, zFieldErrorCode } from '../../src/api/generated/zod.gen';
import { i18n, resources } from '../../src/i18n/i18n';

/** Returns every string of tree by its dotted key. */
function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Omits the optional _zero forms, which only Portuguese needs: its plural rule treats 0 as singular. */
function listRequiredStrings(tree: object) {
  return flattenStrings(tree).filter(([key]) => !key.endsWith('_zero'));
}

function listKeys(tree: object) {
  return listRequiredStrings(tree)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(tree: object) {
  return Object.fromEntries(
    listRequiredStrings(tree).map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]),
  );
}

describe.each(['de', 'pt-BR'] as const)('%s', (language) => {
  test('has the same keys as English', () => {
    expect(listKeys(resources[language])).toEqual(listKeys(resources.en));
  });

  test('has the same placeholders as English', () => {
    expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
  });
});

test('Portuguese uses the plural for a count of zero', () => {
  expect(i18n.t('progress:classCount', { count: 0, lng: 'pt-BR' })).toBe('0 aulas');
});

test('no string is empty', () => {
  expect(flattenStrings(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every error code of the contract has a message', () => {
  const { codes, fields } = resources.en.errors;

  expect(zErrorCode.options.filter((code) => !(code in codes))).toEqual([]);
  expect(zFieldErrorCode.options.filter((code) => !(code in fields))).toEqual([]);
});
