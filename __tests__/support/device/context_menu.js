import {MenuView} from '@react-native-menu/menu';
import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import ContextMenu from '../../../src/platform/context_menu';

const ACTIONS = [
  {id: 'name', title: 'Name', isChecked: true},
  {id: 'delete', title: 'Delete', icon: 'delete', isDestructive: true},
];

/** Renders the device's menu and returns the library's element. */
export function renderContextMenu(props) {
  render(
    <ContextMenu
      actions={ACTIONS}
      trigger="press"
      label="More"
      themeName="light"
      {...props}>
      <View />
    </ContextMenu>,
  );
  return screen.UNSAFE_getByType(MenuView);
}
