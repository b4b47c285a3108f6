import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {RADIUS, SHADOW} from '../../theme/tokens';
import {createThemedStyles} from '../context/theme';
import Button from './button';
import Text from './text';

/**
 * On iOS a Modal is a view controller: it cannot appear while another one or
 * the picker is closing, and it takes a share sheet down with it. A window
 * overlay has neither limit.
 */
function DialogWindow({title, onClose, children}) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}>
      {children}
    </Modal>
  );
}

/**
 * A modal dialog, shown while it is mounted.
 *
 * @param {object} props
 * @param {object[]} [props.actions] Button props, from left to right.
 * @param {() => void} props.onClose Called for Back and VoiceOver's escape.
 */
export default function Dialog({
  title,
  message,
  actions = [],
  maxWidth = 420,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + 16;
  return (
    <DialogWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[styles.card, {maxWidth, marginVertical}]}
          onAccessibilityEscape={() => onClose()}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {Boolean(message) && <Text color="secondaryText">{message}</Text>}
            </View>
            {children}
            {actions.length > 0 && (
              <View style={styles.actions}>
                {actions.map(action => (
                  <Button
                    key={action.title}
                    style={styles.action}
                    {...action}
                  />
                ))}
              </View>
            )}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: SHADOW.floating,
  },
  content: {padding: 24, gap: 20},
  heading: {gap: 6},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  action: {flexGrow: 1, minWidth: 104},
}));
