import SettingsGroup from '../../components/settings/settings_group';
import SettingsPage from '../../components/settings/settings_page';
import SettingsParagraph from '../../components/settings/settings_paragraph';
import notices from '../../generated/licenses.json';

/** The licence of one dependency, then those of the packages that it brings. */
export default function LicenseScreen({route}) {
  const notice = notices.find(({name}) => name === route.params.name);
  return (
    <SettingsPage title={notice.name}>
      {notice.sections.map(({title, text}) => (
        <SettingsGroup key={title} title={title}>
          <SettingsParagraph variant="caption">{text}</SettingsParagraph>
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}
