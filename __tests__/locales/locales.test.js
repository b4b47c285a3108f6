import mapValues from 'lodash/mapValues';
import en from '../../src/locales/en';
import ko from '../../src/locales/ko';
import {ErrorCode} from '../../src/utils/errors';

/** Replaces each string by the sorted names of its `{{placeholders}}`. */
function getPlaceholders(strings) {
  return typeof strings === 'string'
    ? [...new Set(strings.match(/(?<={{)\w+/g))].sort()
    : mapValues(strings, getPlaceholders);
}

test('Korean and English have the same keys and placeholders', () => {
  expect(getPlaceholders(ko)).toEqual(getPlaceholders(en));
});

test('every error code has a text', () => {
  expect(Object.keys(en.errors).sort()).toEqual(
    Object.values(ErrorCode).sort(),
  );
});
