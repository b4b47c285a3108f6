import {observer} from 'mobx-react';
import {useCallback} from 'react';
import InkLayer from '../ink/ink_layer';
import SearchHighlights from '../search/search_highlights';
import SelectionLayer from '../selection/selection_layer';
import BookmarkRibbon from '../thumbnails/bookmark_ribbon';
import {useComputed} from './use_computed';

// The margin hides the lag of scroll events, and the grid makes redraws rare.
// Both enlarge each layer's bitmap, which Android limits to 100 MB.
const REGION_OPTIONS = {marginX: 64, marginY: 192, cellSize: 256};

/** Everything that is drawn over the part of a page near the viewport. */
export default observer(function PageLayers(props) {
  const {reader, pageIndex} = props;
  const region = useComputed(
    useCallback(
      () => reader.viewport.getPageRegion(pageIndex, REGION_OPTIONS),
      [reader, pageIndex],
    ),
  );
  if (!region) {
    return null;
  }
  return (
    <>
      <SearchHighlights {...props} region={region} />
      <InkLayer {...props} region={region} />
      <SelectionLayer {...props} region={region} />
      <BookmarkRibbon {...props} region={region} />
    </>
  );
});
