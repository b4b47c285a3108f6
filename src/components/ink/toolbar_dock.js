import {observer} from 'mobx-react';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {EASE_OUT_TIMING} from '../common/animations';
import {useStores} from '../context/stores';
import Toolbar from './toolbar';

export const TOOLBAR_HEIGHT = 56;

/** A shorter movement is a press on one of the toolbar's buttons. */
const MIN_DRAG_DISTANCE = 12;

/** A fling counts as the distance that it would cover in this time. */
const FLING_DURATION_SECONDS = 0.2;

/** Holds the toolbar at either end of `availableHeight`, and lets it be dragged. */
export default observer(function ToolbarDock({
  ink,
  availableWidth,
  availableHeight,
}) {
  const {settings} = useStores();
  const [isDragging, setDragging] = useState(false);
  const trackLength = Math.max(1, availableHeight - TOOLBAR_HEIGHT);
  // Positions are 0 at the top edge and 1 at the bottom edge.
  const edgePosition = settings.toolbarEdge === 'top' ? 0 : 1;
  const position = useSharedValue(edgePosition);
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(1, EASE_OUT_TIMING));
    position.set(withTiming(edgePosition, EASE_OUT_TIMING));
  }, [opacity, position, edgePosition]);

  const drag = useMemo(() => {
    function endDrag(toolbarEdge) {
      setDragging(false);
      settings.update({toolbarEdge});
    }
    return Gesture.Pan()
      .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
      .onStart(() => scheduleOnRN(setDragging, true))
      .onUpdate(({translationY}) => {
        position.set(clamp(edgePosition + translationY / trackLength, 0, 1));
      })
      .onEnd(({velocityY}) => {
        const flingDistance =
          (velocityY * FLING_DURATION_SECONDS) / trackLength;
        const isAtTop = position.get() + flingDistance < 0.5;
        position.set(
          withTiming(isAtTop ? 0 : 1, EASE_OUT_TIMING, () =>
            scheduleOnRN(endDrag, isAtTop ? 'top' : 'bottom'),
          ),
        );
      });
  }, [settings, position, edgePosition, trackLength]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{translateY: position.get() * trackLength}],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[styles.dock, ink.isStylusDown && styles.inert, animatedStyle]}>
        <Toolbar
          ink={ink}
          availableWidth={availableWidth}
          disabled={isDragging}
        />
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    top: 0,
    height: TOOLBAR_HEIGHT,
    justifyContent: 'center',
  },
  // Palm rejection while the stylus is down.
  inert: {pointerEvents: 'none'},
});
