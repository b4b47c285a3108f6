import CFB from 'cfb';
import {createFile, readSample} from './samples';

// In the FileHeader stream of HWP 5: bit 0 is compression, and bit 1 a password.
const FLAGS_OFFSET = 36;
const COMPRESSED_WITH_PASSWORD = 0b11;

/** The sample report, marked as password-protected. */
export function createProtectedHwpFile(name) {
  const container = CFB.read(readSample('report').buffer, {type: 'buffer'});
  CFB.find(container, 'FileHeader').content[FLAGS_OFFSET] =
    COMPRESSED_WITH_PASSWORD;
  return createFile(name, CFB.write(container, {type: 'buffer'}));
}
