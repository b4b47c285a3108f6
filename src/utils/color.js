/** The share of red, green and blue in WCAG's relative luminance. */
export const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns red, green and blue of `#RGB` or `#RRGGBB`, each from 0 to 1. */
export function parseHexColor(hexColor) {
  const digitCount = (hexColor.length - 1) / 3;
  return [0, 1, 2].map(channelIndex => {
    const start = 1 + channelIndex * digitCount;
    const value = parseInt(hexColor.slice(start, start + digitCount), 16);
    return value / (16 ** digitCount - 1);
  });
}

function getRelativeLuminance(hexColor) {
  return parseHexColor(hexColor)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

/** Returns WCAG's contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor, secondColor) {
  const first = getRelativeLuminance(firstColor) + 0.05;
  const second = getRelativeLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}
