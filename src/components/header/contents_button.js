import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {SheetId} from '../../stores/enums/sheets';
import IconButton from '../common/icon_button';

export function showContents(reader) {
  SheetManager.show(SheetId.CONTENTS, {payload: {reader}});
}

export default observer(function ContentsButton({reader}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="contents"
      label={t('reader.contents')}
      isActive={reader.contents.isOpen}
      disabled={!reader.isReady}
      onPress={() => showContents(reader)}
    />
  );
});
