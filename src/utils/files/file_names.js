/* global TextEncoder */

/** In code points. Longer than any file name that a platform can store. */
export const MAX_TITLE_LENGTH = 255;

// File systems allow 255 bytes, and Files appends " (2)" to a name in use.
const MAX_FILE_NAME_BYTES = 245;

// Only known extensions are removed, because titles contain dots ("2027.1.8").
// Browsers and messengers append the generic ones to types they do not know.
const EXTENSIONS_PATTERN = /(\.(hwpx?|hml|hwt|pdf|hopa|zip|bin|dat)){1,2}$/i;

const CONTROL_PATTERN = /[\p{Cc}\u2028\u2029]+/gu;
const DIRECTION_OVERRIDE_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|]/g;

/** Returns `text` as one line in NFC. The result can be empty. */
export function normalizeTitle(text) {
  const line = text
    .normalize('NFC')
    .replace(CONTROL_PATTERN, ' ')
    .replace(DIRECTION_OVERRIDE_PATTERN, '')
    .trim();
  return Array.from(line).slice(0, MAX_TITLE_LENGTH).join('').trimEnd();
}

export function getTitleFromFileName(fileName) {
  return normalizeTitle(fileName.trim().replace(EXTENSIONS_PATTERN, ''));
}

/** Returns `title`, numbered like "Report (2)" when `usedTitles` has it. */
export function createUniqueTitle(title, usedTitles) {
  let uniqueTitle = title;
  for (let number = 2; usedTitles.includes(uniqueTitle); number += 1) {
    uniqueTitle = `${title} (${number})`;
  }
  return uniqueTitle;
}

/** Counts UTF-8 bytes in NFD, the longer form, in which iOS stores names. */
function countStoredBytes(text) {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function truncateToBytes(text, maxByteCount) {
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countStoredBytes(character);
    if (byteCount > maxByteCount) {
      break;
    }
    prefix += character;
  }
  return prefix;
}

/** Returns one path component that iOS, Android and Windows can store. */
export function createExportFileName(title, extension) {
  const suffix = `.${extension}`;
  const baseName = normalizeTitle(title)
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    // A leading dot hides the file.
    .replace(/^\.+/, '_');
  const maxByteCount = MAX_FILE_NAME_BYTES - suffix.length;
  return (truncateToBytes(baseName, maxByteCount).trimEnd() || '_') + suffix;
}
