import clamp from 'lodash/clamp';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Ribbon from './ribbon';

/** The ribbon and the gap beside it fit in a usual page margin. */
const PAGE_WIDTH_RATIO = 0.03;
const MIN_WIDTH = 14;
const MAX_WIDTH = 28;

/** The page layer that marks a bookmarked page. */
export default observer(function BookmarkRibbon({
  reader,
  pageIndex,
  pageWidth,
}) {
  const {t} = useTranslation();
  if (!reader.annotationSet.isBookmarked(pageIndex)) {
    return null;
  }
  const width = clamp(pageWidth * PAGE_WIDTH_RATIO, MIN_WIDTH, MAX_WIDTH);
  return (
    <Ribbon
      accessible
      role="img"
      aria-label={t('navigation.bookmark')}
      width={width}
      right={width}
    />
  );
});
