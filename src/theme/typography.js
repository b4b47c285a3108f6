/** Each weight is its own family, because Android synthesizes `fontWeight`. */
export const FONT_FAMILY = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

// WCAG asks for 200%. Larger factors leave no room for the document.
export const MAX_FONT_SCALE = 2;

function createTextStyle(weight, fontSize, lineHeight) {
  return {fontFamily: FONT_FAMILY[weight], fontSize, lineHeight};
}

export const TYPOGRAPHY = {
  screenTitle: {...createTextStyle('bold', 30, 38), letterSpacing: -0.6},
  title: createTextStyle('bold', 20, 27),
  bar: createTextStyle('semibold', 17, 23),
  row: createTextStyle('medium', 16, 22),
  label: createTextStyle('semibold', 15, 21),
  body: createTextStyle('regular', 15, 22),
  caption: createTextStyle('regular', 13, 18),
  captionLabel: createTextStyle('semibold', 13, 18),
  badge: createTextStyle('bold', 11, 14),
};
