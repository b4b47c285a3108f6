import {Gesture} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  createAnchoredCamera,
  getLayoutPoint,
} from '../../../utils/layout/camera';
import {
  getDoubleTapZoom,
  isZoomIntended,
  snapZoom,
} from '../../../utils/layout/zoom';
import {EASE_OUT_TIMING} from '../../common/animations';
import {OffsetSource} from '../camera_controller';

const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_MAX_DISTANCE = 36;

function getZoom(camera) {
  'worklet';
  return camera.contentWidth.get() / camera.bounds.get().width;
}

function commitZoom(camera, onZoomEnd, result) {
  'worklet';
  camera.offsetSource.set(OffsetSource.NONE);
  scheduleOnRN(onZoomEnd, result);
}

/**
 * Keeps the point of the page that was between the fingers between them.
 * `state` is a shared value that holds an object, initially empty.
 */
export function createPinch(camera, onZoomEnd, state) {
  function updateState(fields) {
    'worklet';
    state.set({...state.get(), ...fields});
  }

  function zoomAroundPoint(viewportPoint, scale) {
    'worklet';
    const anchor = state.get().anchor ?? {
      layoutPoint: getLayoutPoint(camera.getValues(), viewportPoint),
      baseZoom: getZoom(camera) / scale,
    };
    const {layoutPoint, baseZoom} = anchor;
    const zoom = snapZoom(baseZoom * scale);
    updateState({anchor, isZooming: true});
    camera.offsetSource.set(OffsetSource.ZOOM);
    camera.setValues(
      createAnchoredCamera(
        {zoom, layoutPoint, viewportPoint},
        camera.bounds.get(),
      ),
    );
  }

  return Gesture.Pinch()
    .onTouchesDown(() => {
      // A finger that lands again during a pinch must not move the page.
      updateState({anchor: null, touchCenter: null});
    })
    .onTouchesMove(({allTouches: [first, second]}) => {
      if (second) {
        const x = (first.x + second.x) / 2;
        const y = (first.y + second.y) / 2;
        updateState({touchCenter: {x, y}});
      }
    })
    .onUpdate(({scale, focalX, focalY, numberOfPointers}) => {
      const {isZooming, touchCenter} = state.get();
      if (numberOfPointers !== 1 && (isZooming || isZoomIntended(scale))) {
        // A pinch on a trackpad has a focal point but no touches.
        zoomAroundPoint(touchCenter ?? {x: focalX, y: focalY}, scale);
      }
    })
    .onFinalize(() => {
      if (state.get().isZooming) {
        commitZoom(camera, onZoomEnd, camera.getValues());
      }
      state.set({});
    });
}

export function createDoubleTap(camera, onZoomEnd) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({x, y}) => {
      const viewportPoint = {x, y};
      const layoutPoint = getLayoutPoint(camera.getValues(), viewportPoint);
      const zoom = getDoubleTapZoom(getZoom(camera));
      const target = createAnchoredCamera(
        {zoom, layoutPoint, viewportPoint},
        camera.bounds.get(),
      );
      camera.offsetSource.set(OffsetSource.ZOOM);
      camera.offsetX.set(withTiming(target.x, EASE_OUT_TIMING));
      camera.offsetY.set(withTiming(target.y, EASE_OUT_TIMING));
      camera.contentWidth.set(
        withTiming(target.contentWidth, EASE_OUT_TIMING, isFinished => {
          if (isFinished) {
            commitZoom(camera, onZoomEnd, target);
          }
        }),
      );
    });
}
