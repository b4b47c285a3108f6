import {getDominantValue} from '../collections';
import {hasMarker, MarkerKind} from './markers';

export const MAX_HEADING_LENGTH = 70;
const MAX_TITLE_LINE_COUNT = 2;

/** Points. Sizes this close count as equal. */
const FONT_SIZE_TOLERANCE = 0.6;

/** Points. Text that is smaller than the body by more than this is a note. */
const MAX_SIZE_BELOW_BODY = 2;

const TWO_LETTERS = /\p{L}.*\p{L}/u;
const SENTENCE_END =
  /(?:[다요오함음임됨것][.。]|니다|[한된있없는이]다|시오|[할될] ?것|[은는]\?|,|---)[\s)”"]*(?:[[(<][^[(<]*[\])>])?$/;
const CAPTION =
  /^[[<(【〈]? ?(?:표|그림|사진|도표|Table|Figure|Fig\.) ?[\dⅠ-ⅫIVX]|^\(?단위 ?:/i;
const DATE = /^[(’'‘]?[\dX]{2,4} ?[.년][\d .월일()월화수목금토~∼-]*$/;
const STANDARD_TITLE =
  /^[<[]?(?:참고문헌|참고자료|머리말|맺음말|서문|(?:국문|영문)?(?:요약문?|초록)|찾아보기|references|abstract|summary|bibliography)[>\]]?$/i;

/** Faces that are bold without the bold attribute. */
const HEAVY_FONT =
  /헤드라인|견고딕|견명조|태고딕|울릉도|Bold|Black|[ 가-힣]E?B$/;
const HEADING_STYLE = /^(?!표|그림).*(?:제목|개요|Heading|Outline)/i;

export function getTextAfterMarker({text, marker}) {
  return text.slice(marker?.length ?? 0).trim();
}

/** Whether the text is a short phrase: no sentence, question, caption or date. */
export function isTitleText(block) {
  const text = getTextAfterMarker(block);
  return (
    !block.isTableBody &&
    block.lineCount <= MAX_TITLE_LINE_COUNT &&
    text.length <= MAX_HEADING_LENGTH &&
    TWO_LETTERS.test(text) &&
    !SENTENCE_END.test(text) &&
    !CAPTION.test(text) &&
    !DATE.test(block.text)
  );
}

/** Whether the text names a section such as the abstract or the references. */
export function isStandardTitle({text}) {
  return STANDARD_TITLE.test(text.replace(/ /g, ''));
}

export function isLabel(block) {
  return hasMarker(block, MarkerKind.ATTACHMENT, MarkerKind.FORM);
}

export function isHeavy({isBold, fontName}) {
  return isBold || HEAVY_FONT.test(fontName);
}

export function isLarger(block, other) {
  return block.fontSize > other.fontSize + FONT_SIZE_TOLERANCE;
}

export function hasHeadingStyle({styleName}) {
  return HEADING_STYLE.test(styleName);
}

export function isBelowBodySize(block, bodyStyle) {
  return Math.round(block.fontSize) < bodyStyle.fontSize - MAX_SIZE_BELOW_BODY;
}

/** Whether a box, the size, the weight or the style sets it off from the body. */
export function isEmphasized(block, bodyStyle) {
  return (
    block.isBoxed ||
    isLarger(block, bodyStyle) ||
    (isHeavy(block) && !bodyStyle.isHeavy) ||
    hasHeadingStyle(block)
  );
}

/** Returns the style of most running text. `blocks` must not be empty. */
export function getBodyStyle(blocks) {
  const paragraphs = blocks.filter(
    block =>
      !block.isTableBody &&
      (!isTitleText(block) || hasMarker(block, MarkerKind.BULLET)),
  );
  const bodyBlocks = paragraphs.length > 0 ? paragraphs : blocks;
  return {
    fontSize: getDominantValue(
      bodyBlocks,
      block => Math.round(block.fontSize),
      'text.length',
    ),
    isHeavy: getDominantValue(bodyBlocks, isHeavy, 'text.length'),
  };
}
