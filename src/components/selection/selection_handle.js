import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {getHandles} from '../../utils/text/selection_layout';

/** The caret moves as far as the finger does, which therefore never hides it. */
function createHandleDrag({selection, viewport}, edge) {
  let getCaretPoint;
  return Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(origin => {
      const frame = viewport.getPageFrame(selection.pageIndex);
      const handles = getHandles(selection.lines, frame);
      const {caret} = handles.find(handle => handle.edge === edge);
      getCaretPoint = ({absoluteX, absoluteY}) => ({
        x: (caret.x + absoluteX - origin.absoluteX) / frame.width,
        y: (caret.y + absoluteY - origin.absoluteY) / frame.height,
      });
      selection.beginDrag(edge);
    })
    .onUpdate(event => selection.dragTo(getCaretPoint(event)))
    .onFinalize(() => selection.endDrag());
}

/** The touch target of a handle whose knob is at `x`, `y` in the viewport. */
export default function SelectionHandle({reader, edge, x, y}) {
  const {t} = useTranslation();
  const drag = useMemo(() => createHandleDrag(reader, edge), [reader, edge]);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        aria-label={t(`search.selection.${edge}Handle`)}
        collapsable={false}
        style={[styles.target, {left: x, top: y}]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
  },
});
