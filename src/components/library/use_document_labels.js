import {useTranslation} from 'react-i18next';
import {getDateLabelKey} from '../../utils/library/date_label';

/** Returns the texts of a document's cell. Call it from an observer. */
export function useDocumentLabels({title, format, pageCount, lastOpenedAt}) {
  const {t} = useTranslation();
  const date = lastOpenedAt && new Date(lastOpenedAt);
  const dateKey = date ? getDateLabelKey(date, new Date()) : 'never';
  const dateLabel = t(`library.date.${dateKey}`, {date});
  const pageCountLabel = t('library.pageCount', {count: pageCount});
  const parts = [title, format.toUpperCase(), pageCountLabel, dateLabel];
  return {dateLabel, pageCountLabel, accessibleLabel: parts.join(', ')};
}
