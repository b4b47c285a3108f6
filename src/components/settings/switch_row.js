import Toggle from '../common/toggle';
import SettingsRow from './settings_row';

export default function SwitchRow({isOn, onChange, ...props}) {
  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      {...props}>
      <Toggle isOn={isOn} />
    </SettingsRow>
  );
}
