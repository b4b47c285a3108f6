import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {CONTOUR_WIDTH, getContourColor} from '../../utils/ink/contour';
import {getStrokePath, PATH_UNITS_PER_POINT} from '../../utils/ink/stroke_path';
import {useTheme} from '../context/theme';

const StrokeFill = memo(function StrokeFill({stroke, pageSize, isPreview}) {
  return (
    <Path
      testID={isPreview ? 'active-stroke' : `stroke-${stroke.tool}`}
      d={getStrokePath(stroke, pageSize)}
      fill={stroke.color}
      fillOpacity={isPreview ? 1 : stroke.opacity}
    />
  );
});

const StrokeContour = memo(function StrokeContour({stroke, pageSize, color}) {
  return (
    <Path
      d={getStrokePath(stroke, pageSize)}
      fill="none"
      stroke={color}
      strokeWidth={2 * CONTOUR_WIDTH * PATH_UNITS_PER_POINT}
      strokeLinejoin="round"
    />
  );
});

/**
 * One Svg over `frame`, a part of the page in whole on-screen points, of which
 * `scale` make one page point. With `isPreview` the strokes are the overlapping
 * parts of one stroke, so they are opaque and the parent applies the opacity.
 */
export default function StrokeCanvas({
  strokes,
  frame,
  pageSize,
  scale,
  isPreview,
}) {
  const theme = useTheme();
  const {x, y, width, height} = frame;
  const viewBox = [x, y, width, height]
    .map(length => (length / scale) * PATH_UNITS_PER_POINT)
    .join(' ');
  // All contours lie below all fills, so crossing strokes read as one shape.
  const contours = strokes
    .filter(stroke => getContourColor(stroke, theme))
    .map(stroke => (
      <StrokeContour
        key={stroke.id}
        stroke={stroke}
        pageSize={pageSize}
        color={getContourColor(stroke, theme)}
      />
    ));
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox}
      preserveAspectRatio="none"
      style={[styles.canvas, {left: x, top: y}]}>
      {contours}
      {strokes.map(stroke => (
        <StrokeFill
          key={stroke.id}
          stroke={stroke}
          pageSize={pageSize}
          isPreview={isPreview}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({canvas: {position: 'absolute'}});
