import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createSnippet, getSnippetText} from '../../utils/search/snippet';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';
import SnippetText from '../search/snippet_text';

export default observer(function SearchResultCell({search, match, index}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const snippet = useMemo(() => createSnippet(match), [match]);
  const isCurrent = match === search.currentMatch;
  const pageLabel = t('common.pageNumber', {number: match.page.pageIndex + 1});

  function selectMatch() {
    Keyboard.dismiss();
    search.selectMatch(index);
  }

  return (
    <Touchable
      aria-label={`${pageLabel}: ${getSnippetText(snippet)}`}
      aria-selected={isCurrent}
      style={[styles.cell, isCurrent && styles.current]}
      onPress={selectMatch}>
      <Text
        variant="captionLabel"
        color={isCurrent ? 'accent' : 'secondaryText'}>
        {pageLabel}
      </Text>
      <SnippetText snippet={snippet} style={styles.snippet} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  cell: {
    marginHorizontal: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 2,
    borderRadius: RADIUS.control,
  },
  current: {backgroundColor: colors.accentSurface},
  snippet: {fontSize: 14, lineHeight: 20},
}));
