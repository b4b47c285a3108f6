import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {getMatchRange} from '../../utils/search/matcher';
import {getRangeRects} from '../../utils/text/geometry';
import TextOverlay from '../reader/text_overlay';
import {useTextLayer} from '../reader/use_text_layer';

const MATCH_COLOR = '#FFE94D';
const CURRENT_MATCH_COLOR = '#FF9632';

function MatchOverlays({session, pageIndex, matches, currentMatch, ...props}) {
  const textLayer = useTextLayer(session, pageIndex);
  const rectsByMatch = useMemo(
    () =>
      matches.map(match => {
        const {start, end} = getMatchRange(match);
        return textLayer ? getRangeRects(textLayer, start, end) : [];
      }),
    [matches, textLayer],
  );
  const currentIndex = matches.indexOf(currentMatch);
  return (
    <>
      <TextOverlay
        testID="search-matches"
        rects={rectsByMatch.filter((_, index) => index !== currentIndex).flat()}
        color={MATCH_COLOR}
        {...props}
      />
      <TextOverlay
        testID="search-current-match"
        rects={rectsByMatch[currentIndex] ?? []}
        color={CURRENT_MATCH_COLOR}
        {...props}
      />
    </>
  );
}

/** Reads a page's geometry only while the page is in view and has matches. */
export default observer(function SearchHighlights({
  reader,
  pageIndex,
  pageWidth,
  pageHeight,
  region,
}) {
  const {search, session} = reader;
  const matches = search.getPageMatches(pageIndex);
  if (matches.length === 0) {
    return null;
  }
  return (
    <MatchOverlays
      key={pageIndex}
      session={session}
      pageIndex={pageIndex}
      matches={matches}
      currentMatch={search.currentMatch}
      pageSize={{width: pageWidth, height: pageHeight}}
      region={region}
    />
  );
});
