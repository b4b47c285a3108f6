import {useEffect, useEffectEvent, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

// Bits of PointerEvent.buttons. The right mouse button is the barrel button.
const BARREL_BUTTON_BIT = 2;
const ERASER_TIP_BIT = 32;

/** The key that stands in for a double tap on an Apple Pencil. */
const DOUBLE_TAP_KEY_CODE = 'KeyE';

const PHASES = {
  pointerdown: 'begin',
  pointermove: 'move',
  pointerup: 'end',
  pointercancel: 'cancel',
};

function hasButton({buttons}, bit) {
  return Math.floor(buttons / bit) % 2 === 1;
}

function readSamples(event, element) {
  const {left, top} = element.getBoundingClientRect();
  const coalescedEvents = event.getCoalescedEvents();
  return (coalescedEvents.length > 0 ? coalescedEvents : [event]).map(
    ({clientX, clientY, pressure, timeStamp}) => ({
      x: clientX - left,
      y: clientY - top,
      pressure,
      t: timeStamp,
    }),
  );
}

/** Takes a pen or a mouse from the element's children, until `signal` aborts. */
function captureStylus(element, onInput, signal) {
  const options = {capture: true, passive: false, signal};
  let stylusPointerId = null;
  let lastPressure = 0;

  function blockTouchUnderStylus(event) {
    if (stylusPointerId !== null) {
      event.stopPropagation();
      event.preventDefault();
    }
  }

  function reportStylus(event, phase) {
    const samples = readSamples(event, element);
    // A browser reports no pressure at pointer up; the platforms do.
    if (phase === 'end') {
      samples[0].pressure = lastPressure;
    }
    lastPressure = samples.at(-1).pressure;
    onInput({
      phase,
      toolType: hasButton(event, ERASER_TIP_BIT) ? 'eraser' : 'stylus',
      buttons: hasButton(event, BARREL_BUTTON_BIT) ? 1 : 0,
      samples,
    });
  }

  function handlePointerEvent(event) {
    const phase = PHASES[event.type];
    if (phase === 'begin' && event.pointerType === 'touch') {
      blockTouchUnderStylus(event);
    } else if (phase === 'begin') {
      stylusPointerId = event.pointerId;
      element.setPointerCapture(event.pointerId);
    }
    if (event.pointerId !== stylusPointerId) {
      return;
    }
    event.stopPropagation();
    event.preventDefault();
    if (phase === 'end' || phase === 'cancel') {
      stylusPointerId = null;
    }
    reportStylus(event, phase);
  }

  for (const type of Object.keys(PHASES)) {
    element.addEventListener(type, handlePointerEvent, options);
  }
  element.addEventListener('touchstart', blockTouchUnderStylus, options);
  element.addEventListener(
    'contextmenu',
    event => event.preventDefault(),
    options,
  );
}

function listenForDoubleTapKey(onDoubleTap, signal) {
  function handleKeyDown({code, target}) {
    if (code === DOUBLE_TAP_KEY_CODE && !target.matches('input, textarea')) {
      onDoubleTap();
    }
  }
  window.addEventListener('keydown', handleKeyDown, {signal});
}

/** The `StylusInput` service for a browser. A pen or a mouse is the stylus. */
export default function FakeStylusInput({
  isEnabled,
  onInput,
  onDoubleTap,
  style,
  children,
}) {
  const viewRef = useRef(null);
  const handleInput = useEffectEvent(event => onInput(event));
  const handleDoubleTap = useEffectEvent(() => onDoubleTap());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    captureStylus(viewRef.current, event => handleInput(event), signal);
    listenForDoubleTapKey(() => handleDoubleTap(), signal);
    return () => controller.abort();
  }, [isEnabled]);

  return (
    <View ref={viewRef} style={[style, isEnabled && styles.enabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({enabled: {cursor: 'crosshair'}});
