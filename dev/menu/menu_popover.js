import {
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Icon from '../../src/components/common/icon';
import Text from '../../src/components/common/text';
import Touchable from '../../src/components/common/touchable';
import {createThemedStyles} from '../../src/components/context/theme';
import {SHADOW, TOUCH_TARGET_SIZE} from '../../src/theme/tokens';

const MENU_WIDTH = 268;
const WINDOW_MARGIN = 8;

function MenuItem({action, hasCheckColumn, onPress}) {
  const styles = useStyles();
  const color = action.isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role="menuitem"
      aria-checked={action.isChecked}
      disabled={action.isDisabled}
      onPress={onPress}
      style={[styles.item, action.isDestructive && styles.separated]}>
      {hasCheckColumn && (
        <View style={styles.check}>
          {action.isChecked && <Icon name="check" size={18} color="accent" />}
        </View>
      )}
      <Text color={color} style={styles.title}>
        {action.title}
      </Text>
      {action.icon && <Icon name={action.icon} size={20} color={color} />}
    </Touchable>
  );
}

/** A menu at `position`, moved as far as needed to stay inside the window. */
export default function MenuPopover({actions, position, onSelect, onClose}) {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const menuHeight = actions.length * TOUCH_TARGET_SIZE;
  const left = Math.min(position.x, width - MENU_WIDTH - WINDOW_MARGIN);
  const top = Math.min(position.y, height - menuHeight - WINDOW_MARGIN);
  const hasCheckColumn = actions.some(action => action.isChecked);
  return (
    <Modal transparent onRequestClose={onClose}>
      <Pressable
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPointerDown={onClose}
      />
      <View role="menu" style={[styles.menu, {left, top}]}>
        {actions.map(action => (
          <MenuItem
            key={action.id}
            action={action}
            hasCheckColumn={hasCheckColumn}
            onPress={() => onSelect(action.id)}
          />
        ))}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: SHADOW.floating,
  },
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    gap: 8,
  },
  separated: {borderTopWidth: 1, borderColor: colors.border},
  check: {width: 18},
  title: {flex: 1},
}));
