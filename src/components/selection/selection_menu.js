import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFloatingStyle} from '../../theme/themes';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {getMenuPosition} from '../../utils/text/selection_layout';
import Icon from '../common/icon';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';

export default function SelectionMenu({
  selection,
  selectionFrame,
  viewportSize,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const actions = [
    ['copy', t('search.selection.copy'), selection.copyText],
    ['highlighter', t('search.selection.highlight'), selection.highlightText],
    ['search', t('search.selection.search'), selection.searchText],
  ];
  return (
    <View
      role="menu"
      aria-label={t('search.selection.menu')}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[
        styles.menu,
        size
          ? getMenuPosition(selectionFrame, size, viewportSize)
          : styles.unmeasured,
      ]}>
      {actions.map(([icon, title, onPress]) => (
        <Touchable
          key={icon}
          role="menuitem"
          style={styles.item}
          onPress={onPress}>
          <Icon name={icon} size={18} />
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  menu: {
    position: 'absolute',
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    ...getFloatingStyle(colors),
  },
  unmeasured: {opacity: 0},
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    gap: 6,
  },
}));
