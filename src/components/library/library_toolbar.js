import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {FILTER_NAMES, SORT_NAMES} from '../../utils/library/document_list';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Menu from '../common/menu';
import Text from '../common/text';
import {useWindowClass} from '../common/use_window_class';
import {useStores} from '../context/stores';
import FilterChip from './filter_chip';

const FilterChips = observer(function FilterChips() {
  const {t} = useTranslation();
  const {library, settings} = useStores();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('library.filter.label')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {FILTER_NAMES.map(filterName => (
        <FilterChip
          key={filterName}
          title={t(`library.filter.${filterName}`)}
          count={library.countDocuments(filterName)}
          isSelected={filterName === settings.libraryFilter}
          onPress={() => settings.update({libraryFilter: filterName})}
        />
      ))}
    </ScrollView>
  );
});

/** In a compact window the layout choice moves into the sort menu. */
export default observer(function LibraryToolbar() {
  const {t} = useTranslation();
  const {settings} = useStores();
  const isCompact = useWindowClass().isCompactForText;
  const otherLayout = settings.libraryLayout === 'grid' ? 'list' : 'grid';
  const layoutTitle = t(`library.layout.${otherLayout}`);
  const toggleLayout = () => settings.update({libraryLayout: otherLayout});
  const layoutAction = {
    id: otherLayout,
    title: layoutTitle,
    icon: otherLayout,
    onSelect: toggleLayout,
  };
  const sortTitle = t(`library.sort.${settings.librarySort}`);
  const sortActions = SORT_NAMES.map(sortName => ({
    id: sortName,
    title: t(`library.sort.${sortName}`),
    isChecked: sortName === settings.librarySort,
    onSelect: () => settings.update({librarySort: sortName}),
  }));

  return (
    <View style={styles.toolbar}>
      <FilterChips />
      <Menu
        label={t('library.sort.label', {order: sortTitle})}
        actions={isCompact ? [...sortActions, layoutAction] : sortActions}>
        <View style={styles.sort}>
          <Icon name="sort" size={18} color="secondaryText" />
          {!isCompact && (
            <Text variant="row" color="secondaryText" style={styles.sortTitle}>
              {sortTitle}
            </Text>
          )}
        </View>
      </Menu>
      {!isCompact && (
        <IconButton
          icon={otherLayout}
          color="secondaryText"
          label={layoutTitle}
          onPress={toggleLayout}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', alignItems: 'center'},
  chips: {gap: 8},
  sort: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
  sortTitle: {fontSize: 14},
});
