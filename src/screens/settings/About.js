import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../../components/common/app_icon';
import Text from '../../components/common/text';
import {useEnvironment} from '../../components/context/stores';
import SettingsGroup from '../../components/settings/settings_group';
import SettingsPage from '../../components/settings/settings_page';
import SettingsParagraph from '../../components/settings/settings_paragraph';
import SettingsRow from '../../components/settings/settings_row';

export default function AboutScreen({navigation}) {
  const {t} = useTranslation();
  const {device} = useEnvironment();
  return (
    <SettingsPage title={t('settings.about')}>
      <View style={styles.header}>
        <AppIcon size={88} />
        <Text variant="title" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('settings.version', {version: device.appVersion})}
        </Text>
      </View>
      <SettingsGroup title={t('settings.privacy')}>
        <SettingsParagraph>{t('settings.privacyStatement')}</SettingsParagraph>
      </SettingsGroup>
      <SettingsGroup title={t('settings.independence')}>
        <SettingsParagraph>
          {t('settings.independenceStatement')}
        </SettingsParagraph>
      </SettingsGroup>
      <SettingsGroup title={t('settings.openSource')}>
        <SettingsRow
          icon="license"
          title={t('settings.licenses')}
          subtitle={t('settings.licensesHint')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', paddingVertical: 16},
  name: {marginTop: 12},
});
