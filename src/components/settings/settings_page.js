import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Screen from '../common/screen';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';
import BackButton from '../header/back_button';

/** A bar with Back and the title, over one scrolling column of groups. */
export default function SettingsPage({title, children}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={[styles.bar, {marginTop: insets.top}]}>
        <BackButton onPress={navigation.goBack} />
        <Text
          role="heading"
          variant="bar"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      </View>
      <ScrollView style={styles.scrollView}>
        <View style={[styles.column, {marginBottom: insets.bottom}]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  bar: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: {flex: 1, textAlign: 'center', marginRight: TOUCH_TARGET_SIZE},
  scrollView: {backgroundColor: isDark ? colors.background : colors.surface},
  column: {
    width: '100%',
    maxWidth: 652,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 20,
    gap: 20,
  },
}));
