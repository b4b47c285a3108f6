import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {getReadingProgress} from '../../utils/library/document_list';
import ProgressBar from '../common/progress_bar';

/** Its own observer, so that turning a page does not render the whole cell. */
export default observer(function ReadingProgress({document, style}) {
  const {t} = useTranslation();
  return (
    <ProgressBar
      progress={getReadingProgress(document)}
      label={t('library.readingProgress')}
      style={style}
    />
  );
});
