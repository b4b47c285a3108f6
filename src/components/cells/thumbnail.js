import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';
import PagePreview from '../thumbnails/page_preview';
import Ribbon from '../thumbnails/ribbon';

const MAX_PREVIEW_SIZE = {width: 120, height: 200};
const RIBBON_WIDTH = 13;

function getPreviewWidth({width, height}) {
  return Math.min(
    MAX_PREVIEW_SIZE.width,
    (MAX_PREVIEW_SIZE.height * width) / height,
  );
}

export default observer(function ThumbnailCell({reader, pageIndex, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {annotationSet, session} = reader;
  const pageSize = reader.pageSizes[pageIndex];
  const strokes = annotationSet.getPageStrokes(pageIndex);
  const isAnnotated = strokes.length > 0;
  const isBookmarked = annotationSet.isBookmarked(pageIndex);
  const isCurrent = reader.currentPageIndex === pageIndex;
  const labelParts = [
    t('common.pageNumber', {number: pageIndex + 1}),
    isAnnotated && t('navigation.thumbnails.annotated'),
    isBookmarked && t('navigation.thumbnails.bookmarked'),
  ];

  return (
    <Touchable
      testID={`thumbnail-${pageIndex}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      onPress={() => onSelect(pageIndex)}
      style={styles.cell}>
      <View style={[styles.outline, isCurrent && styles.currentOutline]}>
        <PagePreview
          session={session}
          pageIndex={pageIndex}
          pageSize={pageSize}
          width={getPreviewWidth(pageSize)}
          strokes={strokes}
        />
        {isBookmarked && (
          <Ribbon testID="ribbon" width={RIBBON_WIDTH} right={RIBBON_WIDTH} />
        )}
      </View>
      <View style={styles.caption}>
        <Text
          variant={isCurrent ? 'captionLabel' : 'caption'}
          color={isCurrent ? 'accent' : 'secondaryText'}>
          {pageIndex + 1}
        </Text>
        {isAnnotated && <View testID="annotation-dot" style={styles.dot} />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  cell: {alignItems: 'center', paddingTop: 10, paddingBottom: 4},
  outline: {borderWidth: 3, borderRadius: 8, borderColor: 'transparent'},
  currentOutline: {borderColor: colors.accent},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 4},
  dot: {width: 7, height: 7, borderRadius: 4, backgroundColor: colors.accent},
}));
