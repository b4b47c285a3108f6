import {createFormatError} from './errors';

const ISO_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

// Keeps the error message short when the invalid value is a whole array.
const MAX_QUOTED_VALUE_LENGTH = 80;

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isString(value) {
  return typeof value === 'string';
}

export function isNonEmptyString(value) {
  return isString(value) && value !== '';
}

export function isNonNegativeInteger(value) {
  return Number.isSafeInteger(value) && value >= 0;
}

export function isDateTime(value) {
  return (
    isString(value) &&
    ISO_DATE_TIME_PATTERN.test(value) &&
    !Number.isNaN(Date.parse(value))
  );
}

export function isVersionVector(value) {
  return isObject(value) && Object.values(value).every(isNonNegativeInteger);
}

/** Returns a rule that also accepts an absent or null field. */
export function allowMissing(isValid) {
  return value => value === undefined || value === null || isValid(value);
}

/**
 * Throws FILE_UNREADABLE unless `object` satisfies `rules`, a predicate for
 * each field. Fields without a rule are allowed.
 */
export function assertFields(objectName, object, rules) {
  if (!isObject(object)) {
    throw createFormatError(`${objectName} is not an object`);
  }
  const invalidField = Object.keys(rules).find(
    field => !rules[field](object[field]),
  );
  if (invalidField) {
    const json = JSON.stringify(object[invalidField]) ?? 'missing';
    const value = json.slice(0, MAX_QUOTED_VALUE_LENGTH);
    throw createFormatError(
      `${objectName}.${invalidField} is invalid: ${value}`,
    );
  }
}

export function parseJson(fileName, text) {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    throw createFormatError(`${fileName} is not JSON: ${error.message}`);
  }
}
