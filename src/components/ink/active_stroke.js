import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {expandFrame, snapFrame} from '../../utils/geometry/frames';
import {CONTOUR_WIDTH, getContourColor} from '../../utils/ink/contour';
import {getStrokeFrame} from '../../utils/ink/stroke_bounds';
import {useTheme} from '../context/theme';
import PageOrigin from './page_origin';
import StrokeCanvas from './stroke_canvas';
import StrokeTiles from './stroke_tiles';

/** In on-screen points. Most samples then need no new layout. */
const TAIL_GRID_SIZE = 32;

/** The only component that renders for every sample. */
const StrokeTail = observer(function StrokeTail({
  activeStroke,
  pageSize,
  scale,
}) {
  const theme = useTheme();
  const {parts, tail} = activeStroke;
  if (!tail) {
    return null;
  }
  const margin = CONTOUR_WIDTH * scale;
  const frame = snapFrame(
    expandFrame(getStrokeFrame(tail, pageSize, scale), margin, margin),
    TAIL_GRID_SIZE,
  );
  // The last part covers the contour that the tail has at their joint.
  const jointParts = getContourColor(tail, theme) ? parts.slice(-1) : [];
  return (
    <StrokeCanvas
      isPreview
      strokes={[...jointParts, tail]}
      frame={frame}
      pageSize={pageSize}
      scale={scale}
    />
  );
});

/** Its opacity takes an offscreen buffer, so it fills `region` and not the page. */
export default observer(function ActiveStroke({
  activeStroke,
  region,
  ...props
}) {
  const {fields, parts} = activeStroke;
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, {opacity: fields?.opacity}]}>
      <PageOrigin region={region}>
        <StrokeTiles isPreview strokes={parts} region={region} {...props} />
        <StrokeTail activeStroke={activeStroke} {...props} />
      </PageOrigin>
    </View>
  );
});
