import groupBy from 'lodash/groupBy';
import last from 'lodash/last';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import {isHeavy, isLabel} from './heading_signals';

/** How many lists of one kind may lie between two members of a series. */
const MAX_OPEN_SERIES_COUNT = 100;

/**
 * Authors skip or repeat a number, and they vary the style, but seldom both.
 * Each point of difference in font size costs 1.
 */
const ContinuationCost = {
  WRONG_NUMBER: 3,
  OTHER_WEIGHT: 1,
  OTHER_BOX: 2.5,
  MAX: 3.5,
};
const MAX_NUMBER_STEP = 3;

export function isNumbered({marker}) {
  return marker !== null && marker.ordinal !== null;
}

/** Equal for blocks that look alike. */
export function getStyleKey(block) {
  const {marker, fontSize, isBoxed, lines} = block;
  const box = isBoxed && Math.min(lines.length, 2);
  return [marker?.kind, Math.round(fontSize), isHeavy(block), box].join();
}

function getContinuationCost(previous, block) {
  const step = block.marker.ordinal - previous.marker.ordinal;
  if (step < 0 || step > MAX_NUMBER_STEP || block.marker.ordinal <= 1) {
    return Infinity;
  }
  return (
    Math.abs(block.fontSize - previous.fontSize) +
    (step === 1 ? 0 : ContinuationCost.WRONG_NUMBER) +
    (isHeavy(block) === isHeavy(previous) ? 0 : ContinuationCost.OTHER_WEIGHT) +
    (block.isBoxed === previous.isBoxed ? 0 : ContinuationCost.OTHER_BOX)
  );
}

/** Each block continues the series that fits best, or else the latest of them. */
function splitByNumbering(blocks) {
  const seriesList = [];
  for (const block of blocks) {
    const getCost = series => getContinuationCost(last(series), block);
    const series = minBy(
      seriesList.slice(-MAX_OPEN_SERIES_COUNT).reverse(),
      getCost,
    );
    if (series && getCost(series) <= ContinuationCost.MAX) {
      series.push(block);
    } else {
      seriesList.push([block]);
    }
  }
  return seriesList;
}

function getLabelWord({text, marker}) {
  return text
    .slice(0, marker.length)
    .replace(/[^가-힣]/g, '')
    .slice(0, 2);
}

/**
 * Groups the paragraphs that an author meant as siblings: numbers that count
 * up, labels with the same word, and other paragraphs with the same style.
 */
export function groupIntoSeries(blocks) {
  const paragraphs = blocks.filter(({isTableBody}) => !isTableBody);
  const [numbered, others] = partition(paragraphs, isNumbered);
  return [
    ...Object.values(groupBy(numbered, 'marker.kind')).flatMap(
      splitByNumbering,
    ),
    ...Object.values(
      groupBy(others, block =>
        isLabel(block) ? getLabelWord(block) : getStyleKey(block),
      ),
    ),
  ];
}
