import { LANGUAGES, RESOURCES } from '.';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{\w+}}/g))].filter(name => name !== '{{count}}').sort();
}

const englishTexts = new Map(flattenTexts(RESOURCES.en));

describe.each(LANGUAGES)('%s', language => {
  const texts = new Map(flattenTexts(RESOURCES[language]));

  it('has exactly the English keys, each with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the same placeholders as English', () => {
    const differingKeys = [...englishTexts]
      .filter(([key, text]) => listPlaceholders(text).join() !== listPlaceholders(texts.get(key)).join())
      .map(([key]) => key);

    expect(differingKeys).toEqual([]);
  });
});
