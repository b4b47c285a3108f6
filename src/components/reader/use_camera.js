import {useEffect, useLayoutEffect, useState} from 'react';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {createCameraController, OffsetSource} from './camera_controller';

/**
 * Connects `viewport` to a camera controller: requests go to the UI thread, and
 * scrolling comes back. Call it from an observer.
 */
export function useCamera(viewport) {
  const {cameraRequest, bounds: viewportBounds, handleScroll} = viewport;
  const scrollViewRef = useAnimatedRef();
  const request = useSharedValue(cameraRequest);
  const bounds = useSharedValue(viewportBounds);
  const contentWidth = useSharedValue(cameraRequest.camera.contentWidth);
  const offsetX = useSharedValue(cameraRequest.camera.x);
  const offsetY = useSharedValue(cameraRequest.camera.y);
  const scrollY = useSharedValue(0);
  const offsetSource = useSharedValue(OffsetSource.NONE);

  const [camera] = useState(() =>
    createCameraController(
      {request, bounds, contentWidth, offsetX, offsetY, scrollY, offsetSource},
      scrollViewRef,
    ),
  );

  useLayoutEffect(() => {
    scheduleOnUI(camera.applyRequest, cameraRequest, viewportBounds);
  }, [camera, cameraRequest, viewportBounds]);

  // Android remounts the Reader with a new activity, which then applies the last
  // request. Scrolling makes none, so the position is requested on unmount.
  useEffect(() => () => viewport.showPosition(viewport.position), [viewport]);

  useAnimatedReaction(
    () => ({width: contentWidth.get(), x: offsetX.get(), y: offsetY.get()}),
    ({width, x, y}) => {
      const {id: requestId, camera: storedCamera} = request.get();
      // During a zoom the offsets are at a scale that the store does not have.
      if (width === storedCamera.contentWidth) {
        scheduleOnRN(handleScroll, {requestId, x, y});
      }
    },
  );

  const onScroll = useAnimatedScrollHandler(event =>
    camera.trackScroll(event.contentOffset.y),
  );

  return {camera, scrollViewRef, onScroll};
}
