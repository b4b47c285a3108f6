import clamp from 'lodash/clamp';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getControlColor} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import Text from '../common/text';
import {useWindowClass} from '../common/use_window_class';
import {createThemedStyles} from '../context/theme';
import StrokePreview from '../ink/stroke_preview';
import PagePreview from '../thumbnails/page_preview';

// A narrow frame is taller, so that the page number covers little of it.
const FRAME_ASPECT_RATIOS = {regular: 14 / 9, compact: 1};

// A4 in points, for ink whose page cannot be rendered.
const BLANK_PAGE_SIZE = {width: 595, height: 842};

function CroppedPage({source, focus, strokes, width, aspectRatio}) {
  const styles = useStyles();
  const {pageIndex, y} = focus;
  const pageStrokes = useMemo(
    () => strokes.filter(stroke => stroke.pageIndex === pageIndex),
    [strokes, pageIndex],
  );
  const hasImage = pageIndex < source.pageSizes.length;
  const pageSize = hasImage ? source.pageSizes[pageIndex] : BLANK_PAGE_SIZE;
  const height = (pageSize.height * width) / pageSize.width;
  const frameHeight = width / aspectRatio;
  const top = -clamp(y * height - frameHeight / 2, 0, height - frameHeight);
  const inkProps = {pageSize, width, strokes: pageStrokes};
  return (
    <View style={[styles.page, {top, width, height}]}>
      {hasImage ? (
        <PagePreview
          session={source.session}
          pageIndex={pageIndex}
          {...inkProps}
        />
      ) : (
        <StrokePreview {...inkProps} />
      )}
    </View>
  );
}

/** The part of a page around `focus`, with one version's `strokes`. */
export default function ConflictPage({source, focus, strokes}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useWindowClass();
  const aspectRatio = FRAME_ASPECT_RATIOS[isCompact ? 'compact' : 'regular'];
  const [width, setWidth] = useState(0);
  const pageLabel = t('common.pageNumber', {number: focus.pageIndex + 1});
  const isReady = source !== null && width > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={pageLabel}
      aria-busy={!isReady}
      style={[styles.frame, {aspectRatio}]}
      onLayout={event => setWidth(Math.ceil(event.nativeEvent.layout.width))}>
      {isReady && (
        <CroppedPage
          source={source}
          focus={focus}
          strokes={strokes}
          width={width}
          aspectRatio={aspectRatio}
        />
      )}
      <Text variant="badge" color="secondaryText" style={styles.pageLabel}>
        {pageLabel}
      </Text>
      <View style={styles.border} />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: {
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: theme.colors.pageBackground,
  },
  page: {
    position: 'absolute',
    isolation: 'isolate',
    backgroundColor: theme.colors.pageBackground,
  },
  pageLabel: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 7,
    overflow: 'hidden',
    backgroundColor: getControlColor(theme),
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.border,
  },
}));
