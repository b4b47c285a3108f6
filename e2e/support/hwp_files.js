import fs from 'node:fs';
import CFB from 'cfb';
import {createFile, readSample} from './samples';

// In the FileHeader stream of HWP 5: bit 0 is compression, and bit 1 a password.
const FLAGS_OFFSET = 36;
const COMPRESSED_WITH_PASSWORD = 0b11;

/** 100 pt, in the format's units. */
const OBJECT_LENGTH = 10000;

const RED_SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8" fill="red"/></svg>',
);

/** The sample report, after `editContainer` has changed its streams. */
export function createEditedReport(name, editContainer) {
  const container = CFB.read(readSample('report').buffer, {type: 'buffer'});
  editContainer(container);
  return createFile(name, CFB.write(container, {type: 'buffer'}));
}

export function createProtectedHwpFile(name) {
  return createEditedReport(name, container => {
    CFB.find(container, 'FileHeader').content[FLAGS_OFFSET] =
      COMPRESSED_WITH_PASSWORD;
  });
}

async function createBlankHwp() {
  const {HwpDocument, initSync} = await import('@rhwp/core');
  initSync({
    module: fs.readFileSync(require.resolve('@rhwp/core/rhwp_bg.wasm')),
  });
  const hwp = HwpDocument.createEmpty();
  hwp.createBlankDocument();
  return hwp;
}

/** One page with a red SVG picture from 100 to 200 pt on both axes. */
export async function createPictureHwpFile(pictureProperties = {}) {
  const hwp = await createBlankHwp();
  const size = [OBJECT_LENGTH, OBJECT_LENGTH];
  const offset = size;
  const {paraIdx, controlIdx} = JSON.parse(
    hwp.insertPicture(
      0,
      0,
      0,
      '',
      RED_SVG,
      ...size,
      8,
      8,
      'svg',
      '',
      ...offset,
    ),
  );
  hwp.setPictureProperties(
    0,
    paraIdx,
    controlIdx,
    JSON.stringify(pictureProperties),
  );
  return createFile('Picture.hwp', hwp.exportHwp());
}

/** One page whose only text is in a text box. */
export async function createTextBoxHwpFile(text) {
  const hwp = await createBlankHwp();
  const options = {
    sectionIdx: 0,
    paraIdx: 0,
    charOffset: 0,
    shapeType: 'textbox',
    width: OBJECT_LENGTH,
    height: OBJECT_LENGTH,
  };
  const {controlIdx} = JSON.parse(
    hwp.createShapeControl(JSON.stringify(options)),
  );
  hwp.insertTextInCell(0, 0, controlIdx, 0, 0, 0, text);
  return createFile('Text box.hwp', hwp.exportHwp());
}

/** One page whose only text is in a footnote. */
export async function createFootnoteHwpFile(text) {
  const hwp = await createBlankHwp();
  const {controlIdx} = JSON.parse(hwp.insertFootnote(0, 0, 0));
  hwp.insertTextInFootnote(0, 0, controlIdx, 0, 2, text);
  return createFile('Footnote.hwp', hwp.exportHwp());
}
