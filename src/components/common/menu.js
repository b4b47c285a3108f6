import {useEnvironment} from '../context/stores';
import {useTheme} from '../context/theme';

/**
 * The platform's menu, anchored to `children`.
 *
 * @param {object} props
 * @param {{id, title, onSelect, icon?, isDestructive?, isChecked?, isDisabled?}[]} props.actions
 * @param {'press' | 'longPress'} [props.trigger] With `press` the menu is the
 *   button, named by `label`, and `children` must not handle touches.
 */
export default function Menu({actions, trigger = 'press', ...props}) {
  const {ContextMenu} = useEnvironment();
  const theme = useTheme();
  return (
    <ContextMenu
      actions={actions}
      onSelect={actionId => actions.find(({id}) => id === actionId)?.onSelect()}
      trigger={trigger}
      themeName={theme.name}
      {...props}
    />
  );
}
