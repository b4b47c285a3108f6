import {Gesture} from 'react-native-gesture-handler';
import {Easing, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS} from '../../../theme/tokens';
import {
  createAnchoredCamera,
  getLayoutPoint,
} from '../../../utils/layout/camera';
import {
  getDoubleTapZoom,
  isZoomIntended,
  snapZoom,
} from '../../../utils/layout/zoom';
import {Driver} from '../use_camera';

const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_MAX_DISTANCE = 36;

const ZOOM_TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

function getZoom(camera) {
  'worklet';
  return camera.contentWidth.get() / camera.bounds.get().width;
}

/**
 * Keeps the point of the page that was between the fingers between them.
 * `touchCenter` and `anchor` are shared values for its state, initially null.
 */
export function createPinch(camera, onZoomEnd, {touchCenter, anchor}) {
  return Gesture.Pinch()
    .onTouchesMove(({allTouches: [first, second]}) => {
      if (second) {
        const x = (first.x + second.x) / 2;
        const y = (first.y + second.y) / 2;
        touchCenter.set({x, y});
      }
    })
    .onUpdate(({scale, focalX, focalY, numberOfPointers}) => {
      const isZooming = anchor.get() !== null || isZoomIntended(scale);
      if (numberOfPointers === 1 || !isZooming) {
        return;
      }
      // A pinch on a trackpad has a focal point but no touches.
      const viewportPoint = touchCenter.get() ?? {x: focalX, y: focalY};
      if (anchor.get() === null) {
        camera.driver.set(Driver.ZOOM);
        anchor.set({
          layoutPoint: getLayoutPoint(camera.get(), viewportPoint),
          baseZoom: getZoom(camera) / scale,
        });
      }
      const {layoutPoint, baseZoom} = anchor.get();
      const zoom = snapZoom(baseZoom * scale);
      camera.set(
        createAnchoredCamera(
          {zoom, layoutPoint, viewportPoint},
          camera.bounds.get(),
        ),
      );
    })
    .onFinalize(() => {
      if (anchor.get() !== null) {
        camera.driver.set(Driver.NONE);
        scheduleOnRN(onZoomEnd, camera.get());
      }
      anchor.set(null);
      touchCenter.set(null);
    });
}

export function createDoubleTap(camera, onZoomEnd) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({x, y}) => {
      const viewportPoint = {x, y};
      const target = createAnchoredCamera(
        {
          zoom: getDoubleTapZoom(getZoom(camera)),
          layoutPoint: getLayoutPoint(camera.get(), viewportPoint),
          viewportPoint,
        },
        camera.bounds.get(),
      );
      camera.driver.set(Driver.ZOOM);
      camera.set({
        contentWidth: withTiming(target.contentWidth, ZOOM_TIMING),
        x: withTiming(target.x, ZOOM_TIMING),
        y: withTiming(target.y, ZOOM_TIMING, isFinished => {
          if (isFinished) {
            camera.driver.set(Driver.NONE);
            scheduleOnRN(onZoomEnd, target);
          }
        }),
      });
    });
}
