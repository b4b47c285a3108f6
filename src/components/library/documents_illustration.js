import {View} from 'react-native';
import {SHADOW} from '../../theme/tokens';
import FormatBadge from '../common/format_badge';
import {createThemedStyles} from '../context/theme';

const LINE_WIDTHS = ['100%', '86%', '94%', '70%', '90%'];

function Page({format, highlightedLineIndex, style, badgeStyle}) {
  const styles = useStyles();
  return (
    <View style={[styles.page, style]}>
      <View style={[styles.badge, badgeStyle]}>
        <FormatBadge format={format} allowFontScaling={false} />
      </View>
      {LINE_WIDTHS.map((width, lineIndex) => (
        <View
          key={width}
          style={[
            styles.line,
            lineIndex === highlightedLineIndex && styles.highlighted,
            {width},
          ]}
        />
      ))}
    </View>
  );
}

/** Three fanned pages, one for each format. */
export default function DocumentsIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <Page format="hwpx" style={styles.left} />
      <Page format="pdf" style={styles.right} badgeStyle={styles.rightBadge} />
      <Page format="hwp" highlightedLineIndex={1} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  illustration: {width: 260, height: 170},
  page: {
    position: 'absolute',
    left: 75,
    width: 110,
    height: 146,
    padding: 12,
    paddingTop: 15,
    gap: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: SHADOW.floating,
  },
  left: {top: 16, left: 15, transform: [{rotate: '-11deg'}]},
  right: {top: 16, left: 135, transform: [{rotate: '11deg'}]},
  badge: {alignSelf: 'flex-start'},
  rightBadge: {alignSelf: 'flex-end'},
  line: {height: 5, borderRadius: 3, backgroundColor: colors.border},
  highlighted: {backgroundColor: '#FFD400'},
}));
