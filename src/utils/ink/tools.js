export const Tool = Object.freeze({
  PEN: 'pen',
  PENCIL: 'pencil',
  HIGHLIGHTER: 'highlighter',
  ERASER: 'eraser',
});

export const DRAWING_TOOLS = [Tool.PEN, Tool.PENCIL, Tool.HIGHLIGHTER];

/** At this pressure the pencil has its nominal width. */
export const DEFAULT_PRESSURE = 0.5;

/** In on-screen points, so zooming in makes the eraser more precise. */
export const ERASER_RADIUS = 9;

const HIGHLIGHTER_OPACITY = 0.35;
const RECENT_COLOR_COUNT = 3;

/** Colours are keyed by their name in `locales/<language>/ink.json`. */
const INK_OPTIONS = {
  colors: {
    black: '#1A1A1A',
    gray: '#6B7280',
    white: '#FFFFFF',
    blue: '#2563EB',
    teal: '#0EA5B7',
    green: '#16A34A',
    yellow: '#F5B400',
    orange: '#F97316',
    red: '#E5342B',
    purple: '#9333EA',
  },
  widths: [0.5, 1, 1.5, 2.5, 4],
};

const HIGHLIGHTER_OPTIONS = {
  colors: {
    yellow: '#FFD400',
    lime: '#B4E61E',
    green: '#3DDC84',
    teal: '#22D9D0',
    sky: '#45B8FF',
    purple: '#B084FF',
    pink: '#FF6FB5',
    red: '#FF5C54',
    orange: '#FF9F2E',
    gray: '#9AA3B2',
  },
  widths: [6, 10, 14, 18, 24],
};

const {black, blue, gray, red} = INK_OPTIONS.colors;
const {green, pink, yellow} = HIGHLIGHTER_OPTIONS.colors;

/** Widths are in page points. */
export const DEFAULT_TOOL_PRESETS = {
  [Tool.PEN]: {color: blue, width: 1.5},
  [Tool.PENCIL]: {color: gray, width: 1.5},
  [Tool.HIGHLIGHTER]: {color: yellow, width: 14},
};

export const DEFAULT_RECENT_COLORS = {
  [Tool.PEN]: [black, blue, red],
  [Tool.PENCIL]: [gray, blue, red],
  [Tool.HIGHLIGHTER]: [yellow, green, pink],
};

export function getToolOptions(tool) {
  return tool === Tool.HIGHLIGHTER ? HIGHLIGHTER_OPTIONS : INK_OPTIONS;
}

export function getToolOpacity(tool) {
  return tool === Tool.HIGHLIGHTER ? HIGHLIGHTER_OPACITY : 1;
}

/** Half the width that `stroke` has at `pressure`, in page points. */
export function getStrokeRadius({tool, width}, pressure) {
  return (tool === Tool.PENCIL ? width * (0.5 + pressure) : width) / 2;
}

/**
 * Returns the recent colours, oldest first, after a change from `previousColor`
 * to `color`. A `color` that is already listed leaves the order unchanged.
 */
export function addRecentColor(recentColors, color, previousColor) {
  if (recentColors.includes(color)) {
    return recentColors;
  }
  const evictedColor = recentColors.find(recent => recent !== previousColor);
  const keptColors = recentColors.filter(recent => recent !== evictedColor);
  return [...keptColors, color].slice(-RECENT_COLOR_COUNT);
}
