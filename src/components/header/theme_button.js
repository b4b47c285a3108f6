import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {THEME_NAMES} from '../../theme/themes';
import MenuButton from '../common/menu_button';
import {useStores} from '../context/stores';

const THEME_ICONS = {
  light: 'themeLight',
  sepia: 'themeSepia',
  dark: 'themeDark',
};

export function createThemeActions(settings, t) {
  return THEME_NAMES.map(theme => ({
    id: theme,
    title: t(`settings.themes.${theme}`),
    icon: THEME_ICONS[theme],
    isChecked: settings.theme === theme,
    onSelect: () => settings.update({theme}),
  }));
}

export default observer(function ThemeButton() {
  const {t} = useTranslation();
  const {settings} = useStores();
  return (
    <MenuButton
      icon="theme"
      label={t('reader.theme')}
      actions={createThemeActions(settings, t)}
    />
  );
});
