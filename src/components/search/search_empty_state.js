import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SearchStatus} from '../../stores/enums/search';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import {useAnnouncement} from '../common/use_announcement';

/** The panel's message before typing, without matches, or after a failure. */
export default observer(function SearchEmptyState({search}) {
  const {t} = useTranslation();
  useAnnouncement(
    search.status === SearchStatus.COMPLETE && t('search.noMatches.title'),
  );
  if (search.status === SearchStatus.IDLE) {
    return (
      <EmptyState
        isCompact
        icon="search"
        title={t('search.idle.title')}
        message={t('search.idle.hint')}
      />
    );
  }
  if (search.status === SearchStatus.FAILED) {
    return (
      <EmptyState
        isCompact
        icon="error"
        title={t('search.failed.title')}
        message={t('search.failed.hint')}>
        <Button title={t('common.retry')} onPress={search.loadText} />
      </EmptyState>
    );
  }
  const {isBlank} = search.text;
  return (
    <EmptyState
      isCompact
      icon={isBlank ? 'scan' : 'searchEmpty'}
      title={t('search.noMatches.title')}
      message={t(
        isBlank ? 'search.noMatches.noTextLayer' : 'search.noMatches.hint',
      )}
    />
  );
});
