import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {SheetId} from '../../stores/enums/sheets';
import {getFloatingStyle} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import Button from '../common/button';
import FadeInView from '../common/fade_in_view';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Text from '../common/text';
import {useFontScale} from '../common/use_font_scale';
import {createThemedStyles} from '../context/theme';

export default observer(function FontNote({reader}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasLargeText = useFontScale() > 1;
  const {isVisible, substitutions, dismiss} = reader.fontNote;
  if (!isVisible) {
    return null;
  }
  return (
    <FadeInView
      role="status"
      style={[styles.note, hasLargeText && styles.wrapping]}>
      <View style={styles.summary}>
        <View>
          <Icon name="font" size={18} color="secondaryText" />
        </View>
        <Text variant="caption" style={styles.message}>
          {t('navigation.fonts.note')}
        </Text>
      </View>
      <View style={styles.buttons}>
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
      </View>
    </FadeInView>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    ...getFloatingStyle(colors),
  },
  wrapping: {flexWrap: 'wrap'},
  summary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
  },
  buttons: {marginLeft: 'auto', flexDirection: 'row', alignItems: 'center'},
  message: {flexShrink: 1, marginLeft: 8, marginRight: 4, fontSize: 14},
}));
