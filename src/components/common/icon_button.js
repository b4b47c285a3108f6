import IconTile from './icon_tile';
import Touchable from './touchable';

/** Pass `isActive` only for a toggle. */
export default function IconButton({icon, label, color, isActive, ...props}) {
  return (
    <Touchable aria-label={label} aria-selected={isActive} {...props}>
      <IconTile icon={icon} color={color} isActive={isActive} />
    </Touchable>
  );
}
