import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {getToolOpacity} from '../../utils/ink/tools';
import {createThemedStyles} from '../context/theme';
import StrokeCanvas from './stroke_canvas';

const SAMPLE_HEIGHT = 80;

/** About the scale of an A4 page that fills a tablet's width. */
const SAMPLE_SCALE = 2;

const WAVE_POINT_COUNT = 96;

/** A wave whose pressure rises and falls, which shows the pencil's response. */
const WAVE_POINTS = Array.from({length: WAVE_POINT_COUNT}, (_, index) => {
  const progress = index / (WAVE_POINT_COUNT - 1);
  return {
    x: 0.12 + 0.76 * progress,
    y: 0.5 + 0.19 * Math.sin(progress * 3.5 * Math.PI),
    pressure: Math.sin(progress * Math.PI),
  };
});

function createSampleStroke(tool, preset) {
  const opacity = getToolOpacity(tool);
  return {...preset, id: tool, tool, opacity, points: WAVE_POINTS};
}

/** A stroke with the tool's preset, drawn by the code that draws on pages. */
export default function ToolSample({tool, preset}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      role="img"
      aria-label={t('ink.sample')}
      style={styles.sample}
      onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}>
      {width > 0 && (
        <StrokeCanvas
          strokes={[createSampleStroke(tool, preset)]}
          frame={{x: 0, y: 0, width, height: SAMPLE_HEIGHT}}
          pageSize={{
            width: width / SAMPLE_SCALE,
            height: SAMPLE_HEIGHT / SAMPLE_SCALE,
          }}
          scale={SAMPLE_SCALE}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  sample: {
    height: SAMPLE_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: isDark ? colors.pageBackground : colors.surface,
  },
}));
