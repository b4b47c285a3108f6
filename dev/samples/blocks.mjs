// The building blocks of the Korean samples. Sizes and spacing are in points.

export const NAVY = '#1F3F77';
export const SANS_FONT = '함초롬돋움';

export function createParagraph(text, format = {}) {
  return {type: 'paragraph', text, ...format};
}

export function createTitle(text, format = {}) {
  return createParagraph(text, {
    font: SANS_FONT,
    size: 24,
    isBold: true,
    alignment: 'center',
    spaceAfter: 12,
    ...format,
  });
}

/** A heading that is only formatted as one, as most authors type them. */
export function createHeading(text, format = {}) {
  return createParagraph(text, {
    font: SANS_FONT,
    size: 17,
    isBold: true,
    spaceBefore: 16,
    spaceAfter: 6,
    ...format,
  });
}

/** A □ statement followed by its ○ details, the style of official reports. */
export function createStatement(statement, ...details) {
  return [
    createParagraph(`□ ${statement}`, {
      font: SANS_FONT,
      size: 15,
      spaceBefore: 18,
    }),
    ...details.map(detail =>
      createParagraph(`○ ${detail}`, {
        size: 14.5,
        marginLeft: 12,
        hangingIndent: 22,
        spaceBefore: 8,
      }),
    ),
  ];
}

/**
 * `rows` are strings with cells separated by `|`. A cell that starts with `#`
 * is a header. `columnWeights` are relative widths.
 */
export function createTable(columnWeights, rows, format = {}) {
  return {
    type: 'table',
    columnWeights,
    rows: rows.map(row => row.split('|')),
    ...format,
  };
}

/** `script` is in HWP's equation syntax. */
export function createEquation(script) {
  return {type: 'equation', script};
}
