import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import IconButton from '../common/icon_button';

export default observer(function MatchArrows({search}) {
  const {t} = useTranslation();
  const arrows = [
    ['chevronUp', t('search.previous'), search.selectPreviousMatch],
    ['chevronDown', t('search.next'), search.selectNextMatch],
  ];
  return arrows.map(([icon, label, selectMatch]) => (
    <IconButton
      key={icon}
      icon={icon}
      label={label}
      disabled={search.matches.length === 0}
      onPress={() => {
        // The keyboard would cover the match.
        Keyboard.dismiss();
        selectMatch();
      }}
    />
  ));
});
