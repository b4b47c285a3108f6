import {Text as NativeText} from 'react-native';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../../theme/typography';
import {useTheme} from '../context/theme';

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colours. */
export default function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
