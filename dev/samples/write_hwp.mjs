import fs from 'node:fs';
import {createRequire} from 'node:module';
import {HwpDocument, initSync} from '@rhwp/core';
import sum from 'lodash/sum.js';
import {SANS_FONT} from './blocks.mjs';

const UNITS_PER_POINT = 100;
// Paragraph margins and spacing are stored at twice the resolution of lengths.
const PARAGRAPH_UNITS_PER_POINT = 200;
const PAGE_MARGINS = {
  marginLeft: 6200,
  marginRight: 6200,
  marginTop: 3200,
  marginBottom: 2400,
};
const TABLE_WIDTH = 46400;
const CELL_BORDER = {type: 1, width: 1, color: '#8793A6'};

initSync({
  module: fs.readFileSync(
    createRequire(import.meta.url).resolve('@rhwp/core/rhwp_bg.wasm'),
  ),
});

function serializeCharacterFormat(
  hwp,
  {font = '함초롬바탕', size = 12.5, isBold = false, color = '#000000'},
) {
  return JSON.stringify({
    fontId: hwp.findOrCreateFontId(font),
    fontSize: size * UNITS_PER_POINT,
    bold: isBold,
    textColor: color,
  });
}

function serializeParagraphFormat({
  alignment = 'left',
  marginLeft = 0,
  hangingIndent = 0,
  spaceBefore = 0,
  spaceAfter = 0,
  startsPage = false,
}) {
  return JSON.stringify({
    alignment,
    marginLeft: marginLeft * PARAGRAPH_UNITS_PER_POINT,
    indent: -hangingIndent * PARAGRAPH_UNITS_PER_POINT,
    spacingBefore: spaceBefore * PARAGRAPH_UNITS_PER_POINT,
    spacingAfter: spaceAfter * PARAGRAPH_UNITS_PER_POINT,
    pageBreakBefore: startsPage,
  });
}

function writeParagraph(hwp, paragraphIndex, block) {
  hwp.insertText(0, paragraphIndex, 0, block.text);
  if (block.outlineLevel) {
    // The blank document's styles 2 and 3 are outline levels 1 and 2.
    hwp.applyStyle(0, paragraphIndex, block.outlineLevel + 1);
  }
  hwp.applyCharFormat(
    0,
    paragraphIndex,
    0,
    block.text.length,
    serializeCharacterFormat(hwp, block),
  );
  hwp.applyParaFormat(0, paragraphIndex, serializeParagraphFormat(block));
}

function writeCell(
  hwp,
  cellAddress,
  cell,
  {rowHeight = 31, headerFill = '#E4ECF8', ...format},
) {
  const isHeader = cell.startsWith('#');
  const text = cell.replace(/^#/, '') || ' ';
  const characterFormat = {
    font: SANS_FONT,
    size: 12,
    isBold: isHeader,
    ...format,
  };
  hwp.insertTextInCell(...cellAddress, 0, 0, text);
  hwp.applyCharFormatInCell(
    ...cellAddress,
    0,
    0,
    text.length,
    serializeCharacterFormat(hwp, characterFormat),
  );
  hwp.applyParaFormatInCell(
    ...cellAddress,
    0,
    serializeParagraphFormat({alignment: 'center'}),
  );
  hwp.setCellProperties(
    ...cellAddress,
    JSON.stringify({
      height: rowHeight * UNITS_PER_POINT,
      borderLeft: CELL_BORDER,
      borderRight: CELL_BORDER,
      borderTop: CELL_BORDER,
      borderBottom: CELL_BORDER,
      fillType: 'solid',
      fillColor: isHeader ? headerFill : '#FFFFFF',
    }),
  );
}

function writeTable(hwp, paragraphIndex, {columnWeights, rows, ...format}) {
  const options = {
    sectionIdx: 0,
    paraIdx: paragraphIndex,
    charOffset: 0,
    rowCount: rows.length,
    colCount: columnWeights.length,
    treatAsChar: true,
    colWidths: columnWeights.map(weight =>
      Math.round((TABLE_WIDTH * weight) / sum(columnWeights)),
    ),
  };
  hwp.applyParaFormat(
    0,
    paragraphIndex,
    serializeParagraphFormat({spaceBefore: 12, spaceAfter: 8, ...format}),
  );
  const {paraIdx, controlIdx} = JSON.parse(
    hwp.createTableEx(JSON.stringify(options)),
  );
  rows
    .flat()
    .forEach((cell, cellIndex) =>
      writeCell(hwp, [0, paraIdx, controlIdx, cellIndex], cell, format),
    );
}

function writeEquation(hwp, paragraphIndex, {script}) {
  hwp.insertEquation(0, paragraphIndex, 0, script, 14 * UNITS_PER_POINT, 0);
  hwp.applyParaFormat(
    0,
    paragraphIndex,
    serializeParagraphFormat({
      alignment: 'center',
      spaceBefore: 10,
      spaceAfter: 10,
    }),
  );
}

const BLOCK_WRITERS = {
  paragraph: writeParagraph,
  table: writeTable,
  equation: writeEquation,
};

/** Returns the bytes of a document in `format`, 'hwp' or 'hwpx'. */
export function createHwpBytes(blocks, format) {
  const hwp = HwpDocument.createEmpty();
  hwp.createBlankDocument();
  hwp.setPageDef(
    0,
    JSON.stringify({...JSON.parse(hwp.getPageDef(0)), ...PAGE_MARGINS}),
  );
  // Empty paragraphs are added first, so that none inherits another's format.
  blocks
    .slice(1)
    .forEach((_, paragraphIndex) => hwp.splitParagraph(0, paragraphIndex, 0));
  blocks.forEach((block, paragraphIndex) =>
    BLOCK_WRITERS[block.type](hwp, paragraphIndex, block),
  );
  // An edit of the first paragraph recomputes the position of every line.
  hwp.insertText(0, 0, 0, ' ');
  hwp.deleteText(0, 0, 0, 1);
  return format === 'hwpx' ? hwp.exportHwpx() : hwp.exportHwp();
}
