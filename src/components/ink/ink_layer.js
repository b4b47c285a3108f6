import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getHighlighterBlendMode} from '../../utils/ink/contour';
import {separateHighlights} from '../../utils/ink/stroke_order';
import {Tool} from '../../utils/ink/tools';
import {useTheme} from '../context/theme';
import ActiveStroke from './active_stroke';
import PageOrigin from './page_origin';
import StrokeTiles from './stroke_tiles';

/** It is clipped to `region`, which bounds the offscreen buffer of a blend. */
function StrokeGroup({strokes, activeStroke, blendMode, ...props}) {
  const {x, y, width, height} = props.region;
  if (strokes.length === 0 && !activeStroke) {
    return null;
  }
  const clipStyle = {left: x, top: y, width, height, mixBlendMode: blendMode};
  return (
    <View aria-hidden style={[styles.clip, clipStyle]}>
      <PageOrigin region={props.region}>
        <StrokeTiles strokes={strokes} {...props} />
      </PageOrigin>
      {activeStroke && <ActiveStroke activeStroke={activeStroke} {...props} />}
    </View>
  );
}

/**
 * A page's strokes: highlighter below, pen and pencil above. The active stroke
 * is drawn in the group that it will join, so it looks the same after pen up.
 */
export default observer(function InkLayer({
  reader,
  pageIndex,
  pageWidth,
  region,
}) {
  const theme = useTheme();
  const strokes = reader.annotationSet.getPageStrokes(pageIndex);
  const {highlights, inkStrokes} = useMemo(
    () => separateHighlights(strokes),
    [strokes],
  );
  const {activeStroke} = reader.ink;
  const isActive = activeStroke.fields?.pageIndex === pageIndex;
  const isHighlighting = activeStroke.fields?.tool === Tool.HIGHLIGHTER;
  const pageSize = reader.pageSizes[pageIndex];
  const geometry = {pageSize, scale: pageWidth / pageSize.width, region};
  return (
    <>
      <StrokeGroup
        strokes={highlights}
        activeStroke={isActive && isHighlighting ? activeStroke : null}
        blendMode={getHighlighterBlendMode(theme)}
        {...geometry}
      />
      <StrokeGroup
        strokes={inkStrokes}
        activeStroke={isActive && !isHighlighting ? activeStroke : null}
        {...geometry}
      />
    </>
  );
});

const styles = StyleSheet.create({
  clip: {position: 'absolute', overflow: 'hidden', pointerEvents: 'none'},
});
