import {observer} from 'mobx-react';
import {useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Page from './page';

/**
 * The mounted pages, under two transforms whose scales cancel out at rest.
 * React sets the inner one, in the same commit as the page sizes, and it scales
 * the pages to a fixed width. The UI thread sets the outer one, which scales
 * that width to the camera's. Committing a zoom therefore moves nothing.
 */
export default observer(function PageCanvas({reader, camera}) {
  const {contentWidth, layout, mountedPageIndexes} = reader.viewport;
  const [fixedWidth] = useState(contentWidth);
  const {contentWidth: cameraWidth, offsetX, offsetY, scrollY} = camera;
  const pixelRatio = PixelRatio.get();

  // It stays 0 during ordinary scrolling, which then updates no style.
  const translateY = useDerivedValue(() => scrollY.get() - offsetY.get());
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      // Momentum ends between pixels, which would blur the tiles.
      {translateX: Math.round(-offsetX.get() * pixelRatio) / pixelRatio},
      {translateY: translateY.get()},
      {scale: cameraWidth.get() / fixedWidth},
    ],
  }));
  const fixedSize = {width: fixedWidth, height: fixedWidth * layout.height};
  const contentStyle = {
    width: contentWidth,
    height: contentWidth * layout.height,
    transform: [{scale: fixedWidth / contentWidth}],
  };

  return (
    <Animated.View style={[styles.canvas, fixedSize, cameraStyle]}>
      <View style={[styles.canvas, contentStyle]}>
        {mountedPageIndexes.map(pageIndex => (
          <Page key={pageIndex} reader={reader} pageIndex={pageIndex} />
        ))}
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  canvas: {position: 'absolute', left: 0, top: 0, transformOrigin: 'left top'},
});
