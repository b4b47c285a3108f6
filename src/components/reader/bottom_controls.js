import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStores} from '../context/stores';
import FontNote from '../fonts/font_note';
import PositionControls from './position_controls';

/**
 * Where the font note does not fit beside the position controls, it wraps to
 * the row above them. An ink toolbar at the bottom edge needs that row.
 */
export default observer(function BottomControls({reader}) {
  const insets = useSafeAreaInsets();
  const {settings} = useStores();
  const {isAnnotating, isStylusDown} = reader.ink;
  const isToolbarAtBottom = isAnnotating && settings.toolbarEdge === 'bottom';
  return (
    <View
      style={[
        styles.row,
        isStylusDown && styles.inert,
        {marginBottom: insets.bottom},
      ]}>
      {!isToolbarAtBottom && <FontNote reader={reader} />}
      <PositionControls reader={reader} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 8,
    rowGap: 4,
    pointerEvents: 'box-none',
  },
  // Palm rejection while the stylus is down.
  inert: {pointerEvents: 'none'},
});
