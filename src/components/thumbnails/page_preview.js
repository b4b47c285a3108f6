import noop from 'lodash/noop';
import {useMemo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {RenderPriority} from '../../api/RenderQueue';
import {createThemedStyles, useTheme} from '../context/theme';
import StrokePreview from '../ink/stroke_preview';
import PageTint from '../reader/page_tint';
import {useImageUri} from '../reader/use_image_uri';

/** Text in a preview is too small to read, so a denser screen gains nothing. */
const PIXEL_RATIO = 2;
const CORNER_RADIUS = 5;

/** A page that fails to render stays blank here. The Reader offers Retry. */
function PreviewImage({session, pageIndex, scale, isDark}) {
  const image = useMemo(
    () => ({pageIndex, scale, isDark}),
    [pageIndex, scale, isDark],
  );
  const {uri, handleLoadError} = useImageUri({
    session,
    image,
    priority: RenderPriority.THUMBNAIL,
    onError: noop,
  });
  if (!uri) {
    return null;
  }
  return (
    <>
      <Image
        testID="preview-image"
        source={{uri}}
        resizeMode="stretch"
        onError={handleLoadError}
        style={StyleSheet.absoluteFill}
      />
      <PageTint />
    </>
  );
}

/** A small themed image of a page, with its ink. */
export default function PagePreview({
  session,
  pageIndex,
  pageSize,
  width,
  strokes,
}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const displayScale = width / pageSize.width;
  const scale = displayScale * PIXEL_RATIO;
  const height = Math.round(pageSize.height * displayScale);
  return (
    <View style={[styles.page, {width, height}]}>
      <PreviewImage
        // A recycled list cell must not show the image of its previous page.
        key={`${pageIndex}/${scale}/${isDark}`}
        session={session}
        pageIndex={pageIndex}
        scale={scale}
        isDark={isDark}
      />
      {strokes.length > 0 && (
        <StrokePreview strokes={strokes} pageSize={pageSize} width={width} />
      )}
      <View style={styles.border} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {
    overflow: 'hidden',
    isolation: 'isolate',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.pageBackground,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.border,
  },
}));
