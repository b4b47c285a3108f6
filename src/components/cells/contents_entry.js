import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from '../common/icon';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';

export const CONTENTS_ENTRY_HEIGHT = 48;
const INDENT_WIDTH = 20;

export default observer(function ContentsEntryCell({contents, node, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, depth, hasChildren} = node;
  const pageNumber = node.pageIndex + 1;
  const isMarked = contents.markedNode === node;
  const isCollapsed = contents.isCollapsed(node);
  const isEmphasized = isMarked || depth === 0;
  const detailColor = isMarked ? 'accent' : 'secondaryText';
  const toggleKey = isCollapsed ? 'expand' : 'collapse';

  return (
    <View
      style={[
        styles.row,
        isMarked && styles.marked,
        {paddingLeft: depth * INDENT_WIDTH},
      ]}>
      {hasChildren && (
        <Touchable
          aria-label={t(`navigation.contents.${toggleKey}`, {title})}
          aria-expanded={!isCollapsed}
          onPress={() => contents.toggleNode(node)}
          style={styles.toggle}>
          <Icon
            name={isCollapsed ? 'chevronRight' : 'chevronDown'}
            size={18}
            color={detailColor}
          />
        </Touchable>
      )}
      <Touchable
        aria-label={t('navigation.contents.entry', {title, number: pageNumber})}
        aria-selected={isMarked}
        onPress={() => onSelect(node)}
        style={[styles.entry, !hasChildren && styles.leafEntry]}>
        <Text
          variant={isEmphasized ? 'label' : 'body'}
          color={isMarked ? 'accent' : 'text'}
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <Text
          variant={isEmphasized ? 'captionLabel' : 'caption'}
          color={detailColor}>
          {pageNumber}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    minHeight: CONTENTS_ENTRY_HEIGHT,
    marginHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  marked: {backgroundColor: colors.accentSurface},
  toggle: {
    width: TOUCH_TARGET_SIZE,
    // The target extends into the margin, which aligns its icon with the title.
    marginLeft: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 8,
    paddingRight: 14,
  },
  leafEntry: {marginLeft: -6, paddingLeft: TOUCH_TARGET_SIZE},
  title: {flex: 1},
}));
