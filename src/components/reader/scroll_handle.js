import debounce from 'lodash/debounce';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  ANIMATION_DURATION_MS,
  SHADOW,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import {CONTROL_INSET} from '../../utils/layout/camera';
import Icon from '../common/icon';
import {createThemedStyles} from '../context/theme';
import Pill from './pill';

/** A few swipes cross a shorter document. */
const MIN_PAGE_COUNT = 8;
const HIDE_DELAY_MS = 2500;
const HANDLE_HEIGHT = 52;

/** Clears the page indicator and the return button. */
const TRACK_BOTTOM_INSET = 144;

/** Follows the scroll position, and is active until shortly after it changes. */
function useScrollActivity(viewport) {
  const fraction = useSharedValue(0);
  const [isActive, setActive] = useState(false);

  useEffect(() => {
    const scheduleHide = debounce(() => setActive(false), HIDE_DELAY_MS);
    const dispose = reaction(
      () => viewport.scrollFraction,
      scrollFraction => {
        fraction.set(scrollFraction);
        setActive(true);
        scheduleHide();
      },
    );
    return () => {
      dispose();
      scheduleHide.cancel();
    };
  }, [fraction, viewport]);

  return {fraction, isActive};
}

function createDrag(reader, trackLength, setDragging) {
  const {viewport} = reader;
  const start = {};
  return Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({absoluteY}) => {
      const {position, scrollFraction} = viewport;
      Object.assign(start, {position, scrollFraction, absoluteY});
      setDragging(true);
    })
    .onUpdate(({absoluteY}) => {
      const distance = absoluteY - start.absoluteY;
      viewport.scrollToFraction(start.scrollFraction + distance / trackLength);
    })
    .onEnd(() => reader.recordJump(start.position))
    .onFinalize(() => setDragging(false));
}

const Handle = observer(function Handle({reader}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {viewport, currentPageIndex, pageCount} = reader;
  const {fraction, isActive} = useScrollActivity(viewport);
  const [isDragging, setDragging] = useState(false);
  // While annotating, a palm on the right edge would drag it.
  const isVisible = (isActive && !reader.ink.isAnnotating) || isDragging;
  const trackLength = Math.max(
    HANDLE_HEIGHT,
    viewport.height - CONTROL_INSET - TRACK_BOTTOM_INSET - HANDLE_HEIGHT,
  );
  const drag = useMemo(
    () => createDrag(reader, trackLength, setDragging),
    [reader, trackLength],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fraction.get() * trackLength}],
  }));
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {duration: ANIMATION_DURATION_MS}),
  }));

  function stepPage({nativeEvent: {actionName}}) {
    reader.goToPage(currentPageIndex + (actionName === 'increment' ? 1 : -1));
  }

  return (
    <Animated.View
      style={[
        styles.row,
        !isVisible && styles.inert,
        positionStyle,
        opacityStyle,
      ]}>
      {isDragging && (
        <Pill>{t('common.pageNumber', {number: currentPageIndex + 1})}</Pill>
      )}
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t('reader.scrollHandle')}
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={currentPageIndex + 1}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={stepPage}
          style={styles.target}>
          <View style={[styles.handle, isDragging && styles.dragging]}>
            <Icon
              name="scrollHandle"
              size={18}
              color={isDragging ? 'accent' : 'secondaryText'}
            />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
});

/** A handle at the right edge that scrubs through a long document. */
export default function ScrollHandle({reader}) {
  return reader.pageCount >= MIN_PAGE_COUNT && <Handle reader={reader} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    position: 'absolute',
    top: CONTROL_INSET,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  target: {width: TOUCH_TARGET_SIZE, paddingRight: 4, alignItems: 'flex-end'},
  inert: {pointerEvents: 'none'},
  handle: {
    width: 30,
    height: HANDLE_HEIGHT,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: SHADOW.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dragging: {backgroundColor: colors.accentSurface},
}));
