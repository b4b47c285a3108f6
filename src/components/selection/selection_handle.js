import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';

function createHandleDrag(selection, edge) {
  return Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({absoluteX: x, absoluteY: y}) =>
      selection.beginDrag(edge, {x, y}),
    )
    .onUpdate(({absoluteX: x, absoluteY: y}) => selection.updateDrag({x, y}))
    .onFinalize(() => selection.endDrag());
}

/** The touch target of a handle whose knob is at `x`, `y` in the viewport. */
export default function SelectionHandle({selection, edge, x, y}) {
  const {t} = useTranslation();
  const drag = useMemo(
    () => createHandleDrag(selection, edge),
    [selection, edge],
  );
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
