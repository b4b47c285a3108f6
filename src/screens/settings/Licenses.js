import {useTranslation} from 'react-i18next';
import SettingsGroup from '../../components/settings/settings_group';
import SettingsPage from '../../components/settings/settings_page';
import SettingsRow from '../../components/settings/settings_row';
import notices from '../../generated/licenses.json';

const CATEGORIES = ['engine', 'font', 'library'];

export default function LicensesScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <SettingsPage title={t('settings.licenses')}>
      {CATEGORIES.map(category => (
        <SettingsGroup
          key={category}
          title={t(`settings.licenseCategories.${category}`)}>
          {notices
            .filter(notice => notice.category === category)
            .map(notice => (
              <SettingsRow
                key={notice.name}
                title={notice.name}
                subtitle={notice.license}
                hasChevron
                onPress={() =>
                  navigation.navigate('License', {name: notice.name})
                }
              />
            ))}
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}
