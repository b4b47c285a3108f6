import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFloatingStyle} from '../../theme/themes';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import FadeInView from '../common/fade_in_view';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';
import MatchArrows from './match_arrows';
import MatchCounter from './match_counter';

/** What remains of an overlaid search panel after a jump. */
export default observer(function CollapsedSearchBar({reader}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {search, ink} = reader;
  return (
    <FadeInView style={[styles.bar, ink.isAnnotating && styles.belowToolbar]}>
      <Touchable
        aria-label={t('search.expand')}
        style={styles.summary}
        onPress={search.expand}>
        <Icon name="list" color="accent" />
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={1}>
            {search.query}
          </Text>
          <MatchCounter search={search} />
        </View>
      </Touchable>
      <MatchArrows search={search} />
      <IconButton
        icon="close"
        label={t('search.close')}
        onPress={search.close}
      />
    </FadeInView>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 344,
    maxWidth: '95%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: RADIUS.toolbar,
    ...getFloatingStyle(colors),
  },
  belowToolbar: {top: 80},
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    gap: 8,
  },
  labels: {flex: 1},
}));
