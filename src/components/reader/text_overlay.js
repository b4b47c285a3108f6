import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  expandFrame,
  intersectFrames,
  snapFrame,
} from '../../utils/geometry/frames';
import {
  getBoundingRect,
  getRectFrame,
} from '../../utils/geometry/page_coordinates';
import {useTheme} from '../context/theme';

// On-screen points around the characters. It is also the corner radius.
const PADDING = 1.5;

function getPathData(frames) {
  return frames
    .map(({x, y, width, height}) => `M${x} ${y}h${width}v${height}H${x}Z`)
    .join('');
}

function BlendedPath({pathData, frame, color, mixBlendMode, testID}) {
  // A native Svg truncates its size to whole points, which would scale the path.
  const {x, y, width, height} = snapFrame(frame, 1);
  return (
    <View
      testID={testID}
      style={[styles.layer, {left: x, top: y, width, height, mixBlendMode}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${x} ${y} ${width} ${height}`}>
        <Path
          d={pathData}
          fill={color}
          stroke={color}
          strokeWidth={2 * PADDING}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/**
 * Colours the page behind the text in `rects`. It must be a direct child of the
 * page. A dark page is first inverted there, so that the text is dark on the
 * same colour in every theme.
 */
export default function TextOverlay({rects, pageSize, region, color, testID}) {
  const {isDark} = useTheme();
  if (rects.length === 0) {
    return null;
  }
  const bounds = getRectFrame(getBoundingRect(rects), pageSize);
  const frame = intersectFrames(expandFrame(bounds, PADDING, PADDING), region);
  if (!frame) {
    return null;
  }
  const pathData = getPathData(rects.map(rect => getRectFrame(rect, pageSize)));
  const shape = {pathData, frame};
  return (
    <>
      {isDark && (
        <BlendedPath {...shape} color="#FFFFFF" mixBlendMode="difference" />
      )}
      <BlendedPath
        {...shape}
        color={color}
        mixBlendMode="multiply"
        testID={testID}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
