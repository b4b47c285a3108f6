import {memo} from 'react';
import {useTheme} from '../context/theme';
import {ICONS} from './icons';

/** `name` is a key of ICONS, and `color` a key of the theme's colours. */
export default memo(function Icon({name, size = 22, color = 'text', isFilled}) {
  const {colors} = useTheme();
  const {Component} = ICONS[name];
  return (
    <Component
      aria-hidden
      size={size}
      strokeWidth={1.8}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
    />
  );
});
