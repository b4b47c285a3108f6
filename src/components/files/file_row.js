import {View} from 'react-native';
import {getControlColor} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';

/** The file that a dialog is about. `children` are lines below its name. */
export default function FileRow({leading, fileName, children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.lines}>
        <Text variant="label" numberOfLines={2}>
          {fileName}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.control,
    backgroundColor: getControlColor(theme),
  },
  lines: {flex: 1, gap: 2},
}));
