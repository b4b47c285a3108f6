import {useRef, useState} from 'react';
import {View} from 'react-native';
import Touchable from '../src/components/common/touchable';
import MenuPopover from './menu/menu_popover';

const LONG_PRESS_DURATION_MS = 450;

function PressTrigger({label, onOpen, ...props}) {
  const buttonRef = useRef(null);
  function openBelowButton() {
    const {left, bottom} = buttonRef.current.getBoundingClientRect();
    onOpen({x: left, y: bottom + 4});
  }
  return (
    <Touchable
      ref={buttonRef}
      aria-label={label}
      onPress={openBelowButton}
      {...props}
    />
  );
}

/** Opens on a long press or a right click. */
function LongPressTrigger({onOpen, style, children}) {
  const timerRef = useRef(null);
  const clearTimer = () => clearTimeout(timerRef.current);

  function startTimer({clientX: x, clientY: y}) {
    timerRef.current = setTimeout(onOpen, LONG_PRESS_DURATION_MS, {x, y});
  }

  function openAtPointer(event) {
    event.preventDefault();
    clearTimer();
    onOpen({x: event.clientX, y: event.clientY});
  }

  return (
    <View
      style={style}
      onPointerDown={startTimer}
      onPointerUp={clearTimer}
      onPointerCancel={clearTimer}
      onPointerLeave={clearTimer}
      onContextMenu={openAtPointer}>
      {children}
    </View>
  );
}

/** The `ContextMenu` service, drawn like the native iPad menu. */
export default function FakeContextMenu({
  actions,
  onSelect,
  trigger,
  label,
  style,
  children,
}) {
  const [position, setPosition] = useState(null);
  const Trigger = trigger === 'press' ? PressTrigger : LongPressTrigger;

  function selectAction(actionId) {
    setPosition(null);
    onSelect(actionId);
  }

  return (
    <>
      <Trigger label={label} style={style} onOpen={setPosition}>
        {children}
      </Trigger>
      {position && (
        <MenuPopover
          actions={actions}
          position={position}
          onSelect={selectAction}
          onClose={() => setPosition(null)}
        />
      )}
    </>
  );
}
