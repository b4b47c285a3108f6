import {View} from 'react-native';
import {createThemedStyles} from '../context/theme';

/** `progress` is from 0 to 1. */
export default function ProgressBar({progress, label, style}) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: {height: '100%', backgroundColor: colors.accent},
}));
