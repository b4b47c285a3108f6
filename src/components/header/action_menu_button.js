import MenuButton from '../common/menu_button';

/** A menu button whose actions each have their own `run` function. */
export default function ActionMenuButton({actions, ...props}) {
  return (
    <MenuButton
      actions={actions}
      onSelect={actionId => actions.find(({id}) => id === actionId).run()}
      {...props}
    />
  );
}
