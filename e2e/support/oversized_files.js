import {buffer} from 'node:stream/consumers';
import zlib from 'node:zlib';
import CFB from 'cfb';
import {unzipSync} from 'fflate';
import times from 'lodash/times';
import PdfDocument from 'pdfkit';
import {createPackageParts, zipEntries, zipPackage} from './packages';
import {createFile, readSample} from './samples';

const MEGABYTE = 1024 * 1024;
const SECTION_PATH = 'Contents/section0.xml';

/** Every page is the same object, so the file stays small. */
export async function createLongPdf(pageCount) {
  const pdf = new PdfDocument();
  const {dictionary} = pdf.page;
  Object.assign(dictionary.data.Parent.data, {
    Count: pageCount,
    Kids: times(pageCount, () => dictionary),
  });
  pdf.end();
  return createFile('Long.pdf', await buffer(pdf));
}

export async function createDeepOutlinePdf(depth) {
  const pdf = new PdfDocument();
  times(depth).reduce(
    (parent, index) => parent.addItem(`Level ${index + 1}`),
    pdf.outline,
  );
  pdf.end();
  return createFile('Deep.pdf', await buffer(pdf));
}

/** The sample form, with `editXml` applied to its body. */
export function createEditedHwpx(editXml) {
  const entries = unzipSync(readSample('form').buffer);
  const xml = editXml(Buffer.from(entries[SECTION_PATH]).toString());
  return createFile(
    'Edited.hwpx',
    zipEntries({...entries, [SECTION_PATH]: Buffer.from(xml)}),
  );
}

export function createLongHwpx(pageCount) {
  const page =
    '<hp:p paraPrIDRef="0" styleIDRef="0" pageBreak="1"><hp:run charPrIDRef="0"><hp:t>쪽</hp:t></hp:run></hp:p>';
  return createEditedHwpx(xml =>
    xml.replace('</hs:sec>', `${page.repeat(pageCount - 1)}</hs:sec>`),
  );
}

export function createHwpxBomb(megabyteCount) {
  return createEditedHwpx(xml => xml + ' '.repeat(megabyteCount * MEGABYTE));
}

export function createHwpBomb(megabyteCount) {
  const container = CFB.read(readSample('report').buffer, {type: 'buffer'});
  const stream = zlib.deflateRawSync(Buffer.alloc(megabyteCount * MEGABYTE));
  CFB.utils.cfb_add(container, '/BodyText/Section0', stream);
  return createFile('Bomb.hwp', CFB.write(container, {type: 'buffer'}));
}

export function createAnnotationBomb(megabyteCount) {
  const parts = createPackageParts(readSample('review'));
  parts.annotations.note = ' '.repeat(megabyteCount * MEGABYTE);
  return createFile('Bomb.hopa', zipPackage(parts));
}
