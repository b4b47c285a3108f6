import {MenuView} from '@react-native-menu/menu';
import noop from 'lodash/noop';
import {useMemo, useRef} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {ICONS} from '../components/common/icons';
import Touchable from '../components/common/touchable';
import {THEMES} from '../theme/themes';

const IS_IOS = Platform.OS === 'ios';

// Android shows a check box for either state, so a plain action has none.
const MENU_STATES = new Map([
  [true, 'on'],
  [false, 'off'],
]);

function toNativeAction(action) {
  return {
    id: action.id,
    title: action.title,
    image: IS_IOS ? ICONS[action.icon]?.sfSymbol : undefined,
    state: MENU_STATES.get(action.isChecked),
    attributes: {
      destructive: Boolean(action.isDestructive),
      disabled: Boolean(action.isDisabled),
    },
  };
}

function NativeMenu({actions, onSelect, themeName, ...props}) {
  return (
    <MenuView
      actions={actions.map(toNativeAction)}
      themeVariant={THEMES[themeName].isDark ? 'dark' : 'light'}
      preferredMenuElementOrder="fixed"
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}
      {...props}
    />
  );
}

/**
 * Covers its parent. On iOS it is the native button that opens the menu. On
 * Android it only positions the menu, which `ref.show()` opens.
 */
function MenuAnchor(props) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.anchor]}>
      <NativeMenu style={StyleSheet.absoluteFill} {...props} />
    </View>
  );
}

function PressMenu({label, style, children, ...menuProps}) {
  const menuRef = useRef(null);
  const showMenu = () => menuRef.current.show();
  return (
    <Touchable
      aria-label={label}
      style={style}
      onPress={IS_IOS ? noop : showMenu}>
      {children}
      <MenuAnchor ref={menuRef} {...menuProps} />
    </Touchable>
  );
}

/**
 * The library's own long press does not cancel the child's press on Android, so
 * lifting the finger would also open the document. An active gesture cancels it.
 */
function AndroidLongPressMenu({style, children, ...menuProps}) {
  const menuRef = useRef(null);
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .onStart(() => menuRef.current?.show()),
    [],
  );
  return (
    <GestureDetector gesture={longPress}>
      <View style={style}>
        {children}
        <MenuAnchor ref={menuRef} {...menuProps} />
      </View>
    </GestureDetector>
  );
}

/** components/common/menu.js documents the props. */
export default function ContextMenu({trigger, label, ...props}) {
  if (trigger === 'press') {
    return <PressMenu label={label} {...props} />;
  }
  return IS_IOS ? (
    <NativeMenu shouldOpenOnLongPress {...props} />
  ) : (
    <AndroidLongPressMenu {...props} />
  );
}

const styles = StyleSheet.create({
  anchor: {pointerEvents: IS_IOS ? 'auto' : 'none'},
});
