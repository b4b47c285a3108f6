import {parseHexColor} from '../utils/color';
import {THEMES} from './themes';

/** The share of red, green and blue in luminance (Rec. 601). */
const LUMINANCE_WEIGHTS = [0.299, 0.587, 0.114];
const ALPHA_ROW = [0, 0, 0, 1, 0];

/**
 * Adding `1 - 2 * luminance` to every channel inverts the luminance and keeps
 * the differences between channels, which are the hue. The result is then
 * scaled from 0..1 to the range between the theme's page and text colours.
 */
function createDarkRow(channelIndex) {
  const {pageBackground, text} = THEMES.dark.colors;
  const darkest = parseHexColor(pageBackground)[channelIndex];
  const lightest = parseHexColor(text)[channelIndex];
  const factors = LUMINANCE_WEIGHTS.map(
    (weight, index) =>
      (lightest - darkest) * ((index === channelIndex ? 1 : 0) - 2 * weight),
  );
  return [...factors, 0, lightest];
}

/** Applied while rasterizing dark pages. Row-major 4x5, with offsets in 0..1. */
export const DARK_PAGE_COLOR_MATRIX = [
  ...createDarkRow(0),
  ...createDarkRow(1),
  ...createDarkRow(2),
  ...ALPHA_ROW,
];
