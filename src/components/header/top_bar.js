import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT} from '../../theme/tokens';
import Text from '../common/text';
import {useWindowClass} from '../common/use_window_class';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';
import AnnotateButton from './annotate_button';
import BackButton from './back_button';
import ContentsButton from './contents_button';
import OverflowButton from './overflow_button';
import SearchButton from './search_button';
import ThemeButton from './theme_button';
import ThumbnailsButton from './thumbnails_button';

export default observer(function TopBar({reader}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {closeReader} = useStores();
  const {isCompact} = useWindowClass();
  return (
    <View style={[styles.bar, {marginTop: insets.top}]}>
      <BackButton onPress={closeReader} />
      {!isCompact && <ThumbnailsButton reader={reader} />}
      {!isCompact && <ContentsButton reader={reader} />}
      <Text
        role="heading"
        variant="bar"
        numberOfLines={1}
        style={[styles.title, !isCompact && styles.centeredTitle]}>
        {reader.document.title}
      </Text>
      <SearchButton reader={reader} />
      <AnnotateButton reader={reader} />
      {!isCompact && <ThemeButton />}
      <OverflowButton reader={reader} />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    height: BAR_HEIGHT,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: {flex: 1},
  centeredTitle: {marginHorizontal: 12, textAlign: 'center'},
}));
