import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {useSheetRef} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {RADIUS, SHADOW} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../context/theme';
import IconButton from './icon_button';
import Text from './text';

/**
 * ActionSheet keeps its offset from the window's top edge, so a rotation would
 * leave it outside the window or in its middle.
 */
function useHideOnResize(sheetRef) {
  const {height} = useWindowDimensions();
  const [initialHeight] = useState(height);
  const isResized = height !== initialHeight;
  useEffect(() => {
    if (isResized) {
      sheetRef.current.hide();
    }
  }, [isResized, sheetRef]);
}

/** The frame of a registered bottom sheet. Other props go to ActionSheet. */
export default function Sheet({
  title,
  isBackdropVisible = true,
  children,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const sheetRef = useSheetRef();
  const isMotionReduced = useReducedMotion();
  useHideOnResize(sheetRef);
  return (
    <ActionSheet
      gestureEnabled
      animated={!isMotionReduced}
      overlayColor={isBackdropVisible ? colors.backdrop : 'transparent'}
      defaultOverlayOpacity={1}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      {...props}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.close')}
          onPress={() => sheetRef.current.hide()}
        />
      </View>
      {children}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    maxWidth: 600,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.elevatedSurface,
    boxShadow: SHADOW.floating,
  },
  indicator: {
    width: 36,
    height: 5,
    marginTop: 8,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 24,
    paddingRight: 12,
    paddingBottom: 4,
  },
  title: {flex: 1},
}));
