import {memo, useDeferredValue} from 'react';
import {hasSameItems} from '../../utils/collections';
import {isPathCached} from '../../utils/ink/stroke_path';
import {
  assignStrokesToTiles,
  INK_TILE_SIZE,
} from '../../utils/ink/stroke_tiles';
import StrokeCanvas from './stroke_canvas';

/** A new tile with more outlines to compute mounts in the background. */
const MAX_BLOCKING_OUTLINE_COUNT = 4;

function areTilePropsEqual(previous, next) {
  return Object.keys(next).every(name =>
    name === 'strokes'
      ? hasSameItems(previous.strokes, next.strokes)
      : previous[name] === next[name],
  );
}

const StrokeTile = memo(function StrokeTile({x, y, strokes, ...props}) {
  const outlineCount = strokes.filter(stroke => !isPathCached(stroke)).length;
  const isReady = useDeferredValue(
    true,
    outlineCount <= MAX_BLOCKING_OUTLINE_COUNT,
  );
  if (!isReady) {
    return null;
  }
  const frame = {x, y, width: INK_TILE_SIZE, height: INK_TILE_SIZE};
  return <StrokeCanvas strokes={strokes} frame={frame} {...props} />;
}, areTilePropsEqual);

/** Draws the strokes in `region`. A change renders only the tiles it touches. */
export default memo(function StrokeTiles({strokes, region, ...props}) {
  const {pageSize, scale} = props;
  return assignStrokesToTiles(strokes, {pageSize, scale, region}).map(tile => (
    <StrokeTile key={`${tile.x}/${tile.y}`} {...tile} {...props} />
  ));
});
