import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../components/context/stores';
import SettingsGroup from '../../components/settings/settings_group';
import SettingsPage from '../../components/settings/settings_page';
import SettingsRow from '../../components/settings/settings_row';
import SwitchRow from '../../components/settings/switch_row';
import ThemeOption from '../../components/settings/theme_option';
import SyncSettingsGroup from '../../components/sync/sync_settings_group';
import {THEME_NAMES} from '../../theme/themes';

export default observer(function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {settings} = useStores();
  return (
    <SettingsPage title={t('settings.title')}>
      <SettingsGroup title={t('settings.theme')}>
        <View role="radiogroup" style={styles.themes}>
          {THEME_NAMES.map(themeName => (
            <ThemeOption
              key={themeName}
              themeName={themeName}
              isSelected={settings.theme === themeName}
              onPress={() => settings.update({theme: themeName})}
            />
          ))}
        </View>
      </SettingsGroup>
      <SettingsGroup title={t('settings.writing')}>
        <SwitchRow
          icon="finger"
          title={t('settings.fingerDrawing')}
          subtitle={t('settings.fingerDrawingHint')}
          isOn={settings.fingerDrawing}
          onChange={fingerDrawing => settings.update({fingerDrawing})}
        />
      </SettingsGroup>
      <SyncSettingsGroup />
      <SettingsGroup title={t('common.appName')}>
        <SettingsRow
          icon="info"
          title={t('settings.about')}
          subtitle={t('settings.aboutHint')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </SettingsPage>
  );
});

const styles = StyleSheet.create({
  themes: {flexDirection: 'row', padding: 14, gap: 8},
});
