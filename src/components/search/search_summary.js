import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SearchStatus} from '../../stores/enums/search';
import Button from '../common/button';
import Icon from '../common/icon';
import ProgressBar from '../common/progress_bar';
import Spinner from '../common/spinner';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';
import MatchArrows from './match_arrows';
import MatchCounter from './match_counter';

function SummaryNote({message, children}) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="info" size={16} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** The count, the arrows, and why the results are incomplete, if they are. */
export default observer(function SearchSummary({search}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <MatchCounter search={search} style={styles.label} />
        {search.status === SearchStatus.SEARCHING && (
          <>
            <Spinner label={t('search.searching')} />
            <ProgressBar
              progress={search.text.progress}
              label={t('search.searching')}
              style={styles.progress}
            />
          </>
        )}
        <MatchArrows search={search} />
      </View>
      {search.isTruncated && (
        <SummaryNote
          message={t('search.limit', {total: search.matches.length})}
        />
      )}
      {search.status === SearchStatus.FAILED && (
        <SummaryNote message={t('search.failed.hint')}>
          <Button
            variant="link"
            title={t('common.retry')}
            onPress={search.loadText}
          />
        </SummaryNote>
      )}
    </>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: {flex: 1},
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    borderRadius: 0,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    gap: 8,
    backgroundColor: colors.surface,
  },
}));
