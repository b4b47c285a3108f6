import {THEMES} from '../../src/theme/themes';
import {getContrastRatio} from '../../src/utils/color';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES = ['background', 'surface', 'elevatedSurface'];
const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'danger'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ['accent', 'accentSurface'],
  ['secondaryText', 'accentSurface'],
  ['secondaryText', 'readerBackground'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

describe.each(Object.values(THEMES))('the $name theme', ({colors, badges}) => {
  test.each(COLOR_PAIRS)('keeps %s legible on %s', (text, surface) => {
    expect(
      getContrastRatio(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(badges))(
    'keeps the %s badge legible',
    (_, {text, fill}) => {
      expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
