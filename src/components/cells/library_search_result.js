import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {getSnippetText} from '../../utils/search/snippet';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {useWindowClass} from '../common/use_window_class';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';
import DocumentCover from '../library/document_cover';
import DocumentDetails from '../library/document_details';
import {useDocumentLabels} from '../library/use_document_labels';
import SnippetText from '../search/snippet_text';

function getMatchLabel(t, textResult) {
  if (!textResult) {
    return t('search.library.titleMatch');
  }
  return textResult.isTruncated
    ? t('search.library.truncatedMatchCount', {total: textResult.matchCount})
    : t('search.library.matchCount', {count: textResult.matchCount});
}

const ResultHeading = observer(function ResultHeading({
  document,
  result: {titleSnippet, textResult},
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {pageCountLabel} = useDocumentLabels(document);
  const matchLabel = getMatchLabel(t, textResult);
  return (
    <Touchable aria-label={`${document.title}, ${matchLabel}`} {...props}>
      <DocumentCover document={document} isSmall />
      <View style={styles.headingLines}>
        <SnippetText
          variant="label"
          snippet={titleSnippet ?? {prefix: document.title}}
          matchStyle={styles.match}
        />
        <DocumentDetails
          format={document.format}
          labels={[pageCountLabel, matchLabel]}
        />
      </View>
    </Touchable>
  );
});

function HitRow({hit: {pageIndex, snippet}, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pageLabel = t('common.pageNumber', {number: pageIndex + 1});
  return (
    <Touchable
      aria-label={`${pageLabel}: ${getSnippetText(snippet)}`}
      style={styles.hit}
      onPress={onPress}>
      <Text variant="captionLabel" color="secondaryText" style={styles.page}>
        {pageLabel}
      </Text>
      <SnippetText
        snippet={snippet}
        style={styles.snippet}
        matchStyle={styles.match}
      />
    </Touchable>
  );
}

/** A document that matches the Library's query, with its first snippets. */
export default observer(function LibrarySearchResultCell({result}) {
  const styles = useStyles();
  const {isWide} = useWindowClass();
  const {library, librarySearch} = useStores();
  const document = library.getDocument(result.documentId);
  if (!document) {
    return null;
  }

  function openResult(hit) {
    Keyboard.dismiss();
    librarySearch.openResult(result, hit);
  }

  const hits = result.textResult?.hits ?? [];
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <ResultHeading
        document={document}
        result={result}
        style={[styles.heading, isWide && styles.wideHeading]}
        onPress={() => openResult(result.titleSnippet ? undefined : hits[0])}
      />
      {hits.length > 0 && (
        <View style={[styles.hits, isWide && styles.wideHits]}>
          {hits.map(hit => (
            <HitRow
              key={hit.pageIndex}
              hit={hit}
              onPress={() => openResult(hit)}
            />
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  cell: {
    paddingVertical: 16,
    gap: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  wideCell: {flexDirection: 'row', alignItems: 'flex-start', gap: 24},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 16},
  wideHeading: {flexBasis: 280, flexGrow: 1},
  headingLines: {flex: 1, gap: 6},
  match: {color: colors.accent},
  hits: {gap: 2, borderRadius: RADIUS.control, overflow: 'hidden'},
  wideHits: {flexBasis: 360, flexGrow: 5, flexShrink: 1},
  hit: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    gap: 12,
    backgroundColor: colors.surface,
  },
  page: {minWidth: 36},
  snippet: {flex: 1, fontSize: 14, lineHeight: 20},
}));
