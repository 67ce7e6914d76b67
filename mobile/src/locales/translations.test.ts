import { TRANSLATIONS } from './translations';
import openApi from '../../../server/openapi.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}|<\/?\w+>/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const ENGLISH_MESSAGES = new Map(flattenMessages(TRANSLATIONS.en));

/** The English keys, with each plural expanded to the categories of `language`. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...ENGLISH_MESSAGES.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
}

function listPlaceholders(key, message) {
  const placeholders = new Set(message.match(PLACEHOLDER));
  // These forms may spell the number out: Arabic has one word for "two days".
  if (/_(zero|one|two)$/.test(key)) placeholders.delete('{{count}}');
  return [...placeholders].sort();
}

function getEnglishMessage(key) {
  return ENGLISH_MESSAGES.get(key) ?? ENGLISH_MESSAGES.get(key.replace(PLURAL_SUFFIX, '_other'));
}

it('has one message for each error code of the server', () => {
  const errorCodes = openApi.components.schemas.ErrorResponse.properties.code.enum;

  expect(Object.keys(TRANSLATIONS.en.errors).sort()).toEqual([...errorCodes].sort());
});

describe.each(Object.keys(TRANSLATIONS))('%s', (language) => {
  const messages = flattenMessages(TRANSLATIONS[language]);
  const keys = new Set(messages.map(([key]) => key));
  const expectedKeys = new Set(listExpectedKeys(language));

  it('has every English key, in each of its own plural categories', () => {
    expect([...expectedKeys].filter((key) => !keys.has(key))).toEqual([]);
  });

  it('has no other key', () => {
    expect([...keys].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('has no empty message', () => {
    expect(messages.filter(([, message]) => message === '')).toEqual([]);
  });

  it('has the placeholders of each English message', () => {
    for (const [key, message] of messages) {
      const expectedPlaceholders = listPlaceholders(key, getEnglishMessage(key) ?? '');

      expect({ [key]: listPlaceholders(key, message) }).toEqual({ [key]: expectedPlaceholders });
    }
  });
});
