import {SHADOW} from './tokens';

const LIGHT_BADGES = {
  hwp: {text: '#1552B5', fill: '#E3EEFF'},
  hwpx: {text: '#0A6652', fill: '#DDF4EE'},
  pdf: {text: '#B3261E', fill: '#FDE7E5'},
};

const light = {
  name: 'light',
  isDark: false,
  badges: LIGHT_BADGES,
  colors: {
    background: '#FFFFFF',
    surface: '#F4F5F7',
    elevatedSurface: '#FFFFFF',
    readerBackground: '#E8EAEE',
    pageBackground: '#FFFFFF',
    border: '#E2E5EA',
    text: '#16191F',
    secondaryText: '#5B6371',
    accent: '#B94606',
    accentSurface: '#FFF0E3',
    onAccent: '#FFFFFF',
    danger: '#C62828',
    backdrop: 'rgba(16, 20, 26, 0.42)',
  },
};

const sepia = {
  name: 'sepia',
  isDark: false,
  badges: LIGHT_BADGES,
  colors: {
    background: '#F7F0DF',
    surface: '#EFE5CD',
    elevatedSurface: '#FBF6E9',
    readerBackground: '#E2D5B7',
    pageBackground: '#F8F0DC',
    border: '#DFD2B3',
    text: '#382C1C',
    secondaryText: '#69583C',
    accent: '#9E3C06',
    accentSurface: '#F3DDBB',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    backdrop: 'rgba(40, 30, 14, 0.42)',
  },
};

const dark = {
  name: 'dark',
  isDark: true,
  badges: {
    hwp: {text: '#9CC2FF', fill: '#1C3357'},
    hwpx: {text: '#7FDCC4', fill: '#153C35'},
    pdf: {text: '#FFAAA2', fill: '#48221F'},
  },
  colors: {
    background: '#1B222C',
    surface: '#262F3B',
    elevatedSurface: '#29323F',
    readerBackground: '#10141A',
    pageBackground: '#202328',
    border: '#343F4E',
    text: '#E8EAEE',
    secondaryText: '#A3ABB9',
    accent: '#FF9A4D',
    accentSurface: '#40301F',
    onAccent: '#1B1206',
    danger: '#FF8A80',
    backdrop: 'rgba(4, 6, 10, 0.55)',
  },
};

export const THEMES = {light, sepia, dark};
export const THEME_NAMES = Object.keys(THEMES);

/**
 * The fill of a control inside a dialog or sheet. In the dark theme `surface`
 * is indistinguishable from `elevatedSurface`.
 */
export function getControlColor(theme) {
  return theme.isDark ? theme.colors.border : theme.colors.surface;
}

/** The border, fill and shadow of a control that floats over the pages. */
export function getFloatingStyle(colors) {
  return {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: SHADOW.floating,
  };
}
