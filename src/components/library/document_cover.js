import {Image, View} from 'react-native';
import Icon from '../common/icon';
import {createThemedStyles} from '../context/theme';
import CoverFrame, {COVER_FRAME_ASPECT_RATIO} from './cover_frame';
import ReadingProgress from './reading_progress';
import {useCoverImage} from './use_cover_image';

const A4_ASPECT_RATIO = 210 / 297;

// A wider page would end above the frame's lower edge.
const MAX_CROPPED_ASPECT_RATIO = COVER_FRAME_ASPECT_RATIO * 0.86;

function getPagePlacement(aspectRatio, isSmall) {
  if (!isSmall && aspectRatio < MAX_CROPPED_ASPECT_RATIO) {
    return 'cropped';
  }
  return aspectRatio < COVER_FRAME_ASPECT_RATIO ? 'fitHeight' : 'fitWidth';
}

/** The first page of a document. */
export default function DocumentCover({document, isSmall, hasProgress}) {
  const styles = useStyles();
  const image = useCoverImage(document);
  const aspectRatio = image?.aspectRatio ?? A4_ASPECT_RATIO;
  const placement = getPagePlacement(aspectRatio, isSmall);
  return (
    <CoverFrame isSmall={isSmall}>
      <View style={[styles.page, styles[placement], {aspectRatio}]}>
        {image ? (
          <Image
            testID="cover"
            source={{uri: image.uri}}
            style={styles.image}
          />
        ) : (
          <View style={[styles.placeholder, !isSmall && styles.visiblePart]}>
            <Icon
              name={document.isPasswordProtected ? 'lock' : 'document'}
              size={isSmall ? 20 : 40}
              color={document.isPasswordProtected ? 'secondaryText' : 'border'}
            />
          </View>
        )}
      </View>
      {hasProgress && (
        <ReadingProgress document={document} style={styles.progress} />
      )}
    </CoverFrame>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  page: {
    borderRadius: 4,
    backgroundColor: colors.pageBackground,
    boxShadow: '0 2px 12px rgba(16, 20, 26, 0.12)',
  },
  cropped: {position: 'absolute', top: '8.5%', left: '10%', width: '80%'},
  fitHeight: {height: '84%'},
  fitWidth: {width: '84%'},
  image: {
    flex: 1,
    borderRadius: 4,
    // A pure white page glares in the dark theme.
    opacity: isDark ? 0.88 : 1,
  },
  placeholder: {height: '100%', alignItems: 'center', justifyContent: 'center'},
  visiblePart: {height: '86%'},
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderRadius: 0,
  },
}));
