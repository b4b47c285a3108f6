import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getHandles, KNOB_RADIUS} from '../../utils/text/selection_layout';
import TextOverlay from '../reader/text_overlay';

// Blue, as on both platforms: the accent would look like a search match.
const SELECTION_COLOR = '#B4D5FF';
const HANDLE_COLOR = '#3B82F6';

const STEM_WIDTH = 2;

function HandleMark({handle: {tip, knob}}) {
  const stemFrame = {
    left: Math.min(tip.x, knob.x) - STEM_WIDTH / 2,
    top: Math.min(tip.y, knob.y) - STEM_WIDTH / 2,
    width: Math.abs(tip.x - knob.x) + STEM_WIDTH,
    height: Math.abs(tip.y - knob.y) + STEM_WIDTH,
  };
  const knobOrigin = {left: knob.x - KNOB_RADIUS, top: knob.y - KNOB_RADIUS};
  return (
    <>
      <View style={[styles.mark, stemFrame]} />
      <View style={[styles.mark, styles.knob, knobOrigin]} />
    </>
  );
}

/** Draws the selection on its page. SelectionControls takes the touches. */
export default observer(function SelectionLayer({
  reader,
  pageIndex,
  pageWidth,
  pageHeight,
  region,
}) {
  const {selection} = reader;
  if (selection.pageIndex !== pageIndex) {
    return null;
  }
  const pageSize = {width: pageWidth, height: pageHeight};
  return (
    <>
      <TextOverlay
        testID="selected-text"
        rects={selection.lines.map(({rect}) => rect)}
        pageSize={pageSize}
        region={region}
        color={SELECTION_COLOR}
      />
      {getHandles(selection.lines, pageSize).map(handle => (
        <HandleMark key={handle.edge} handle={handle} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    backgroundColor: HANDLE_COLOR,
    pointerEvents: 'none',
  },
  knob: {
    width: 2 * KNOB_RADIUS,
    height: 2 * KNOB_RADIUS,
    borderRadius: KNOB_RADIUS,
  },
});
