import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  getContourColor,
  getHighlighterBlendMode,
} from '../../utils/ink/contour';
import {getPreviewPaths} from '../../utils/ink/preview_paths';
import {separateHighlights} from '../../utils/ink/stroke_order';
import {PATH_UNITS_PER_POINT} from '../../utils/ink/stroke_path';
import {useTheme} from '../context/theme';

/** In on-screen points. Ink at its true width would fade out in a thumbnail. */
const MIN_LINE_WIDTH = 0.6;

/** Debounces thumbnail updates, so that they do not delay stylus input. */
const UPDATE_DELAY_MS = 600;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

function PreviewGroup({strokes, pageSize, width, blendMode}) {
  const theme = useTheme();
  if (strokes.length === 0) {
    return null;
  }
  const minWidth = (MIN_LINE_WIDTH * pageSize.width) / width;
  const viewBox = [0, 0, pageSize.width, pageSize.height]
    .map(length => length * PATH_UNITS_PER_POINT)
    .join(' ');
  return (
    <View aria-hidden style={[styles.group, {mixBlendMode: blendMode}]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {getPreviewPaths(strokes, pageSize).map(({stroke, path}) => (
          <Path
            key={stroke.id}
            testID="stroke-preview"
            d={path}
            fill="none"
            // At this size a contour would cover the whole line.
            stroke={getContourColor(stroke, theme) ?? stroke.color}
            strokeOpacity={stroke.opacity}
            strokeWidth={
              Math.max(stroke.width, minWidth) * PATH_UNITS_PER_POINT
            }
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const PreviewGroups = memo(function PreviewGroups({strokes, ...props}) {
  const blendMode = getHighlighterBlendMode(useTheme());
  const {highlights, inkStrokes} = separateHighlights(strokes);
  return (
    <>
      <PreviewGroup strokes={highlights} blendMode={blendMode} {...props} />
      <PreviewGroup strokes={inkStrokes} {...props} />
    </>
  );
});

/** The ink over a small page image, whose parent it fills. */
export default function StrokePreview({strokes, pageSize, width}) {
  const debouncedStrokes = useDebouncedValue(strokes, UPDATE_DELAY_MS);
  // A recycled list cell gets the strokes of another page, and shows them at once.
  const isSamePage = debouncedStrokes[0]?.pageIndex === strokes[0]?.pageIndex;
  return (
    <PreviewGroups
      strokes={isSamePage ? debouncedStrokes : strokes}
      pageSize={pageSize}
      width={width}
    />
  );
}

const styles = StyleSheet.create({
  group: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
