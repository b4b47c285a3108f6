import findLastIndex from 'lodash/findLastIndex';
import partition from 'lodash/partition';
import {Tool} from './tools';

/** Returns `pageStrokes` with `strokes` drawn over them. */
export function appendStrokes(pageStrokes, strokes) {
  return pageStrokes.concat(strokes);
}

/** Returns `pageStrokes` with each of `strokes` below the ones drawn later. */
export function insertStrokesByTime(pageStrokes, strokes) {
  const result = pageStrokes.slice();
  for (const stroke of strokes) {
    const earlierIndex = findLastIndex(
      result,
      ({createdAt}) => createdAt <= stroke.createdAt,
    );
    result.splice(earlierIndex + 1, 0, stroke);
  }
  return result;
}

/** Highlighter strokes lie below all ink, whenever they were drawn. */
export function separateHighlights(strokes) {
  const [highlights, inkStrokes] = partition(
    strokes,
    ({tool}) => tool === Tool.HIGHLIGHTER,
  );
  return {highlights, inkStrokes};
}
