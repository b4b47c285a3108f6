import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {THEMES} from '../../theme/themes';
import {SHADOW} from '../../theme/tokens';
import {createThemedStyles} from '../context/theme';
import PageImage from './page_image';
import PageLayers from './page_layers';
import {PageFailure, PagePlaceholder} from './page_status';
import PageText from './page_text';
import PageTint from './page_tint';
import {usePageImages} from './use_page_images';

/** Keeps prefetching from delaying the frame that shows the page. */
const PREFETCH_DELAY_MS = 50;

export default observer(function Page({reader, pageIndex}) {
  const styles = useStyles();
  const {session, viewport} = reader;
  const {x, y, width, height} = viewport.getContentFrame(pageIndex);
  const {images, handlers, isBlank, isSharp, errorCode, clearError} =
    usePageImages(reader, pageIndex);
  const frameStyle = {left: x, top: y, width, height};
  const pageProps = {reader, pageIndex};

  // Other pages, and the parse after a reopen, wait until a page is shown.
  useEffect(() => {
    if (!isSharp) {
      return undefined;
    }
    const timeout = setTimeout(() => {
      viewport.startPrefetching();
      session.preload();
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isSharp, session, viewport]);

  return (
    <>
      <View style={[styles.shadow, frameStyle]} />
      <View
        testID={`page-${pageIndex}`}
        aria-busy={!isSharp}
        style={[styles.page, frameStyle]}>
        {isBlank && !errorCode && <PagePlaceholder {...pageProps} />}
        {images.map(({image, priority}) => (
          <PageImage
            key={image.key}
            session={session}
            image={image}
            priority={priority}
            pageWidth={width}
            {...handlers}
          />
        ))}
        <PageTint />
        <PageText {...pageProps} />
        <PageLayers {...pageProps} pageWidth={width} pageHeight={height} />
        {errorCode && (
          <PageFailure
            {...pageProps}
            errorCode={errorCode}
            onRetry={clearError}
          />
        )}
      </View>
    </>
  );
});

const useStyles = createThemedStyles(theme => ({
  page: {
    position: 'absolute',
    isolation: 'isolate',
    // A sepia page is white under its tint, like its images.
    backgroundColor: (theme.isDark ? theme : THEMES.light).colors
      .pageBackground,
  },
  // Android clips the shadow of a view that has a blended child.
  shadow: {position: 'absolute', boxShadow: SHADOW.page},
}));
