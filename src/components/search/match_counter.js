import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SearchStatus} from '../../stores/enums/search';
import Text from '../common/text';
import {useAnnouncement} from '../common/use_announcement';

const STATUS_KEYS = {
  [SearchStatus.IDLE]: 'search.idle.title',
  [SearchStatus.SEARCHING]: 'search.searching',
  [SearchStatus.COMPLETE]: 'search.noMatches.title',
  [SearchStatus.FAILED]: 'search.failed.title',
};

function getLabelKey({currentMatch, isTruncated, status}) {
  if (!currentMatch) {
    return STATUS_KEYS[status];
  }
  return isTruncated ? 'search.truncatedPosition' : 'search.position';
}

/** "3 of 17", or the status while there is no current match. */
export default observer(function MatchCounter({search, style}) {
  const {t} = useTranslation();
  const label = t(getLabelKey(search), {
    index: search.currentIndex + 1,
    total: search.matches.length,
  });
  useAnnouncement(search.status !== SearchStatus.SEARCHING && label);
  return (
    <Text
      variant="captionLabel"
      color="secondaryText"
      numberOfLines={1}
      style={style}>
      {label}
    </Text>
  );
});
