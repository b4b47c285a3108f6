import i18n from '../../src/locales';
import en from '../../src/locales/en';
import ko from '../../src/locales/ko';

const PLACEHOLDER_PATTERN = /(?<={{)\w+/g;

/** The placeholders that hold what a user or a document wrote. */
const USER_TEXT_PATTERN = /title|name|query|snippet|text|font/i;

function listTemplates(strings, keyPrefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{key: keyPrefix + key, names: value.match(PLACEHOLDER_PATTERN) ?? []}]
      : listTemplates(value, `${keyPrefix}${key}.`),
  );
}

/** Fills `userName` with the template's own placeholders and other syntax. */
function isInsertedLiterally(t, {key, names}, userName) {
  const userText = `<b>"$&$t(common.ok){{${names.join('}}{{')}}}`;
  const values = Object.fromEntries(names.map(name => [name, 2]));
  return t(key, {...values, [userName]: userText}).includes(userText);
}

test.each(Object.entries({en, ko}))(
  'every %s string shows user text with i18next syntax as it is',
  (languageCode, strings) => {
    const t = i18n.getFixedT(languageCode);

    const alteringTemplates = listTemplates(strings).filter(template =>
      template.names
        .filter(name => USER_TEXT_PATTERN.test(name))
        .some(name => !isInsertedLiterally(t, template, name)),
    );

    expect(alteringTemplates.map(({key}) => key)).toEqual([]);
  },
);
