import {useTranslation} from 'react-i18next';
import IconButton from '../common/icon_button';

export default function BackButton({onPress}) {
  const {t} = useTranslation();
  return <IconButton icon="back" label={t('common.back')} onPress={onPress} />;
}
