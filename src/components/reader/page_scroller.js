import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {useStores} from '../context/stores';
import {useViewportGestures} from './gestures/use_viewport_gestures';
import PageCanvas from './page_canvas';
import {useCamera} from './use_camera';

/** The scrolling pages and their gestures. The viewport must have a layout. */
export default observer(function PageScroller({reader}) {
  const {settings} = useStores();
  const {viewport, ink, selection} = reader;
  const isLocked = ink.isTouchBlocked || selection.isDragging;
  const isFingerDrawing = ink.isAnnotating && settings.fingerDrawing;
  const {camera, scrollViewRef, onScroll} = useCamera(viewport);
  const gestures = useViewportGestures({
    reader,
    camera,
    isLocked,
    isFingerDrawing,
  });
  const contentHeight = viewport.maxOffsetY + viewport.height;

  useEffect(() => {
    if (isLocked) {
      scheduleOnUI(camera.stopMomentum);
    }
  }, [camera, isLocked]);

  return (
    <GestureDetector gesture={gestures.viewport}>
      <View testID="viewport" collapsable={false} style={styles.fill}>
        <GestureDetector gesture={gestures.scrollView}>
          <Animated.ScrollView
            ref={scrollViewRef}
            testID="page-scroller"
            onScroll={onScroll}
            onScrollBeginDrag={Keyboard.dismiss}
            scrollEnabled={!isLocked}
            scrollsToTop={false}
            // Android's stretch effect would distort a pinch on the first page.
            overScrollMode="never"
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled">
            <GestureDetector gesture={gestures.content} touchAction="pan-y">
              <View
                collapsable={false}
                style={[styles.content, {height: contentHeight}]}>
                <GestureDetector gesture={gestures.drawing}>
                  <View collapsable={false} style={styles.fill}>
                    <PageCanvas reader={reader} camera={camera} />
                  </View>
                </GestureDetector>
              </View>
            </GestureDetector>
          </Animated.ScrollView>
        </GestureDetector>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  // On iOS the content can bounce during a pinch, and would clip the pages.
  content: {overflow: Platform.OS === 'ios' ? 'visible' : 'hidden'},
});
