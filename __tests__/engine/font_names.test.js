import {getFontTraits} from '../../modules/page-renderer/engine/fonts/font_traits';
import {isStandardFont} from '../../modules/page-renderer/engine/pdf/font_name';

test.each([
  ['함초롬바탕', 'serif'],
  ['휴먼명조', 'serif'],
  ['궁서', 'serif'],
  ['바탕체', 'serif'],
  ['HYSMyeongJo-Medium', 'serif'],
  ['Palatino Linotype', 'serif'],
  ['함초롬돋움', 'sans'],
  ['맑은 고딕', 'sans'],
  ['Century Gothic', 'sans'],
  ['Microsoft Sans Serif', 'sans'],
  ['Frutiger-Roman', 'sans'],
])('%s is replaced with a %s font', (fontName, kind) => {
  expect(getFontTraits(fontName).kind).toBe(kind);
});

test.each([
  ['HY견고딕', true],
  ['HY헤드라인M', true],
  ['KoPub돋움체 Bold', true],
  ['KoPub', false],
  ['한양중고딕', false],
])('isHeavy of %s is %s', (fontName, isHeavy) => {
  expect(getFontTraits(fontName).isHeavy).toBe(isHeavy);
});

test.each([
  ['Helvetica-BoldOblique', true],
  ['TimesNewRomanPS-BoldMT', true],
  ['Arial,Italic', true],
  ['ArialUnicodeMS', false],
])('isStandardFont of %s is %s', (fontName, expected) => {
  expect(isStandardFont(fontName)).toBe(expected);
});
