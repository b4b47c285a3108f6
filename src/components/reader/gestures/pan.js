import {Gesture} from 'react-native-gesture-handler';
import {withDecay} from 'react-native-reanimated';
import {clampCamera, getMaxOffsetY} from '../../../utils/layout/camera';
import {OffsetSource} from '../camera_controller';

/** A vertical swipe that strays less than this does not move sideways. */
const ACTIVATION_DISTANCE = 12;

function canPan(camera) {
  'worklet';
  const offsetSource = camera.offsetSource.get();
  return (
    offsetSource === OffsetSource.SCROLL_VIEW ||
    offsetSource === OffsetSource.PAN
  );
}

function moveCamera(camera, distanceX, distanceY) {
  'worklet';
  const {contentWidth, x, y} = camera.getValues();
  const target = clampCamera(
    {contentWidth, x: x + distanceX, y: y + distanceY},
    camera.bounds.get(),
  );
  camera.offsetX.set(target.x);
  if (distanceY !== 0) {
    camera.offsetSource.set(OffsetSource.PAN);
    camera.offsetY.set(target.y);
  }
}

function startMomentum(camera, velocityX, velocityY) {
  'worklet';
  const bounds = camera.bounds.get();
  const contentWidth = camera.contentWidth.get();
  if (contentWidth > bounds.width) {
    const clamp = [0, contentWidth - bounds.width];
    camera.offsetX.set(withDecay({velocity: velocityX, clamp}));
  }
  if (camera.offsetSource.get() === OffsetSource.PAN) {
    const clamp = [0, getMaxOffsetY(contentWidth, bounds)];
    camera.offsetY.set(
      withDecay({velocity: velocityY, clamp}, () => {
        if (camera.offsetSource.get() === OffsetSource.PAN) {
          camera.releaseToScrollView();
        }
      }),
    );
  }
}

function createPanGesture(camera, movesVertically) {
  return Gesture.Pan()
    .averageTouches(true)
    .onTouchesDown(() => camera.stopPanMomentum())
    .onChange(({changeX, changeY}) => {
      if (canPan(camera)) {
        moveCamera(camera, -changeX, movesVertically ? -changeY : 0);
      }
    })
    .onEnd(({velocityX, velocityY}, isCompleted) => {
      if (canPan(camera)) {
        const factor = isCompleted ? -1 : 0;
        startMomentum(camera, factor * velocityX, factor * velocityY);
      }
    });
}

/** Moves zoomed pages sideways while the ScrollView moves them vertically. */
export function createHorizontalPan(camera) {
  return createPanGesture(camera, false)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .enableTrackpadTwoFingerGesture(true);
}

/** Scrolls along both axes while finger drawing blocks the ScrollView. */
export function createTwoFingerPan(camera) {
  return createPanGesture(camera, true).minPointers(2);
}
