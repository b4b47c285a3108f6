import {observer} from 'mobx-react';
import {useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {useWindowClass} from '../common/use_window_class';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';
import InkInput from '../ink/ink_input';
import InkOverlay from '../ink/ink_overlay';
import SelectionControls from '../selection/selection_controls';
import BottomControls from './bottom_controls';
import DocumentStatus from './document_status';
import PageScroller from './page_scroller';
import ScrollHandle from './scroll_handle';

/** Returns the `onLayout` handler that keeps the viewport's size current. */
function useViewportSize(viewport) {
  const {settings} = useStores();
  const {isWide} = useWindowClass();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const columnCount = isWide && settings.isTwoPageView ? 2 : 1;

  useLayoutEffect(() => {
    if (width > 0 && height > 0) {
      viewport.resize({width, height, columnCount});
    }
  }, [viewport, width, height, columnCount]);

  return event => setSize(event.nativeEvent.layout);
}

/** The pages and what floats over them. It is measured while they load. */
export default observer(function PageArea({reader}) {
  const styles = useStyles();
  const handleLayout = useViewportSize(reader.viewport);
  return (
    <View style={styles.area} onLayout={handleLayout}>
      {reader.isReady && reader.viewport.hasLayout ? (
        <>
          <InkInput reader={reader}>
            <PageScroller reader={reader} />
          </InkInput>
          <ScrollHandle reader={reader} />
          <BottomControls reader={reader} />
          <InkOverlay reader={reader} />
          <SelectionControls reader={reader} />
        </>
      ) : (
        <DocumentStatus reader={reader} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  area: {flex: 1, overflow: 'hidden', backgroundColor: colors.readerBackground},
}));
