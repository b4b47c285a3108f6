import {memo, useLayoutEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useImageUri} from './use_image_uri';

const FADE_DURATION_MS = 120;

function getImageFrame({region, pageWidthPx}, pageWidth) {
  const pointsPerPixel = pageWidth / pageWidthPx;
  return {
    left: region.x * pointsPerPixel,
    top: region.y * pointsPerPixel,
    width: region.width * pointsPerPixel,
    height: region.height * pointsPerPixel,
  };
}

function FadingImage({uri, frame, requestTime, isLate, onOpaque, onError}) {
  const [shouldFade] = useState(() => isLate(requestTime));
  const opacity = useSharedValue(shouldFade ? 0 : 1);

  function startFadeIn() {
    opacity.set(
      withTiming(1, {duration: FADE_DURATION_MS}, () => scheduleOnRN(onOpaque)),
    );
  }

  return (
    <Animated.View aria-hidden style={[styles.frame, frame, {opacity}]}>
      <Image
        testID="page-image"
        source={{uri}}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        onLoad={shouldFade ? startFadeIn : onOpaque}
        onError={onError}
        style={styles.image}
      />
    </Animated.View>
  );
}

/** A base image or a tile. It is opaque between `onShow` and `onHide`. */
export default memo(function PageImage({
  pageWidth,
  isLate,
  onShow,
  onHide,
  ...props
}) {
  // The parent rebuilds equal images as it scrolls. Its `key` identifies one.
  const [image] = useState(props.image);
  const {uri, handleLoadError} = useImageUri({...props, image});
  const [requestTime] = useState(Date.now);
  const [isOpaque, setOpaque] = useState(false);
  const isShown = isOpaque && uri !== null;

  useLayoutEffect(() => {
    if (!isShown) {
      return undefined;
    }
    onShow(image);
    return () => onHide(image);
  }, [image, isShown, onHide, onShow]);

  return (
    uri && (
      <FadingImage
        uri={uri}
        frame={getImageFrame(image, pageWidth)}
        requestTime={requestTime}
        isLate={isLate}
        onOpaque={() => setOpaque(true)}
        onError={handleLoadError}
      />
    )
  );
});

const styles = StyleSheet.create({
  frame: {position: 'absolute', pointerEvents: 'none'},
  image: {width: '100%', height: '100%'},
});
