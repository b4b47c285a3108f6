import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, SHADOW, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';
import {PAGE_FILTERS} from './page_filters';

const SEGMENT_INSET = 3;

export default function PageFilterTabs({selectedFilter, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {PAGE_FILTERS.map(filter => {
        const isSelected = filter === selectedFilter;
        return (
          <Touchable
            key={filter.name}
            role="tab"
            aria-label={t(`navigation.thumbnails.filter.${filter.name}`)}
            aria-selected={isSelected}
            onPress={() => onSelect(filter)}
            style={styles.tab}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Icon
                name={filter.icon}
                size={20}
                color={isSelected ? 'accent' : 'secondaryText'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  tabs: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, height: TOUCH_TARGET_SIZE, padding: SEGMENT_INSET},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
  selected: {
    backgroundColor: isDark ? colors.border : colors.elevatedSurface,
    boxShadow: SHADOW.page,
  },
}));
