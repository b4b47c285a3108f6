import noop from 'lodash/noop';
import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {RenderPriority} from '../../api/RenderQueue';
import {createThemedStyles, useTheme} from '../context/theme';
import StrokePreview from '../ink/stroke_preview';
import PageTint from '../reader/page_tint';

/** Text in a preview is too small to read, so a denser screen gains nothing. */
const PIXEL_RATIO = 2;
const CORNER_RADIUS = 5;

/** A page that fails to render stays blank here. The Reader offers Retry. */
function usePreviewUri(session, pageIndex, scale) {
  const {isDark} = useTheme();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;
    const priority = RenderPriority.THUMBNAIL;
    session
      .requestImage({pageIndex, scale, isDark, priority, signal})
      .then(setUri, noop);
    return () => abortController.abort();
  }, [session, pageIndex, scale, isDark]);

  return uri;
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
  const displayScale = width / pageSize.width;
  const uri = usePreviewUri(session, pageIndex, displayScale * PIXEL_RATIO);
  const height = Math.round(pageSize.height * displayScale);
  return (
    <View aria-busy={!uri} style={[styles.page, {width, height}]}>
      {uri && (
        <>
          <Image
            source={{uri}}
            resizeMode="stretch"
            style={StyleSheet.absoluteFill}
          />
          <PageTint />
        </>
      )}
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
