import noop from 'lodash/noop';
import Menu from '../common/menu';
import Touchable from '../common/touchable';
import {useStores} from '../context/stores';

// Shorter than the long press of every platform's menu.
const MAX_TAP_DURATION_MS = 380;

/** Opens the document on a tap, and `menu` on a long press. */
export default function DocumentButton({
  document,
  label,
  menu,
  containerStyle,
  ...props
}) {
  const root = useStores();
  return (
    <Menu {...menu} trigger="longPress" style={containerStyle}>
      <Touchable
        aria-label={label}
        onPress={() => root.openReader(document.id)}
        // Without a handler, the end of a long press would count as a tap.
        onLongPress={noop}
        delayLongPress={MAX_TAP_DURATION_MS}
        {...props}
      />
    </Menu>
  );
}
