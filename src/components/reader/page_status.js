import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import Spinner from '../common/spinner';
import Text from '../common/text';
import {useDelayedFlag} from '../common/use_delayed_flag';
import {createThemedStyles} from '../context/theme';

/** Most images arrive sooner, and a spinner would only flicker and delay them. */
const PLACEHOLDER_DELAY_MS = 200;

/** Centres `children` in the visible part of a page, at any zoom. */
const VisibleArea = observer(function VisibleArea({
  reader,
  pageIndex,
  ...props
}) {
  const styles = useStyles();
  const region = reader.viewport.getPageRegion(pageIndex);
  if (!region) {
    return null;
  }
  const {x: left, y: top, width, height} = region;
  return <View style={[styles.area, {left, top, width, height}]} {...props} />;
});

export const PagePlaceholder = observer(function PagePlaceholder(props) {
  const {t} = useTranslation();
  const hasDelayElapsed = useDelayedFlag(true, PLACEHOLDER_DELAY_MS);
  // Following the viewport costs a render a frame, which delays the images.
  if (!hasDelayElapsed || props.reader.viewport.isScrolling) {
    return null;
  }
  return (
    <VisibleArea aria-hidden {...props}>
      <Spinner />
      <Text variant="captionLabel" color="secondaryText">
        {t('common.pageNumber', {number: props.pageIndex + 1})}
      </Text>
    </VisibleArea>
  );
});

export function PageFailure({errorCode, onRetry, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hintKeys = [
    `reader.pageFailed.${errorCode}`,
    `errors.${errorCode}.hint`,
  ];
  return (
    <View style={styles.cover}>
      <VisibleArea {...props}>
        <EmptyState
          isCompact
          icon="alert"
          title={t('reader.pageFailed.title')}
          message={t(hintKeys)}>
          <Button title={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </VisibleArea>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    overflow: 'hidden',
  },
  cover: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.pageBackground,
  },
}));
