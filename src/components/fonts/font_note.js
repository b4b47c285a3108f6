import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SheetId} from '../../stores/enums/sheets';
import {getFloatingStyle} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import {FADE_IN} from '../common/animations';
import Button from '../common/button';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';

export default observer(function FontNote({reader}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isVisible, substitutions, dismiss} = reader.fontNote;
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.container, {marginBottom: insets.bottom}]}>
      <Animated.View role="status" entering={FADE_IN} style={styles.note}>
        <View>
          <Icon name="font" size={18} color="secondaryText" />
        </View>
        <Text variant="caption" style={styles.message}>
          {t('navigation.fonts.note')}
        </Text>
        <Button
          variant="link"
          title={t('navigation.fonts.details')}
          onPress={() =>
            SheetManager.show(SheetId.FONT_LIST, {payload: {substitutions}})
          }
        />
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('navigation.fonts.dismiss')}
          onPress={dismiss}
        />
      </Animated.View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: 20,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    ...getFloatingStyle(colors),
  },
  message: {flexShrink: 1, marginLeft: 8, marginRight: 4, fontSize: 14},
}));
