export const RADIUS = {control: 12, toolbar: 18, sheet: 20};

export const SHADOW = {
  page: '0 1px 4px rgba(16, 20, 26, 0.14)',
  floating: '0 8px 28px rgba(16, 20, 26, 0.16)',
};

export const TOUCH_TARGET_SIZE = 44;
export const BAR_HEIGHT = 56;
export const SIDEBAR_WIDTH = 176;
export const SEARCH_PANEL_WIDTH = 340;

/** The smallest window width of each layout. Below `medium` is compact. */
export const BREAKPOINT = {medium: 600, wide: 768};

export const ANIMATION_DURATION_MS = 200;
