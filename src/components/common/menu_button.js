import IconTile from './icon_tile';
import Menu from './menu';

export default function MenuButton({icon, color, ...props}) {
  return (
    <Menu {...props}>
      <IconTile icon={icon} color={color} />
    </Menu>
  );
}
