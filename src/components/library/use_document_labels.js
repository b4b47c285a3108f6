import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {getDateLabelKey} from '../../utils/library/date_label';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getStartOfDayMs = () => new Date().setHours(0, 0, 0, 0);

/** Returns the texts of a document's cell. Call it from an observer. */
export function useDocumentLabels({title, format, pageCount, lastOpenedAt}) {
  const {t} = useTranslation();
  // "Today" becomes "Yesterday" when the app is resumed on the next day.
  const todayMs = useSyncExternalStore(subscribeToAppState, getStartOfDayMs);
  const date = lastOpenedAt && new Date(lastOpenedAt);
  const dateKey = date ? getDateLabelKey(date, new Date(todayMs)) : 'never';
  const dateLabel = t(`library.date.${dateKey}`, {date});
  const pageCountLabel = t('library.pageCount', {count: pageCount});
  const parts = [title, format.toUpperCase(), pageCountLabel, dateLabel];
  return {dateLabel, pageCountLabel, accessibleLabel: parts.join(', ')};
}
