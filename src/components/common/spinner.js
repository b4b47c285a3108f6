import {ActivityIndicator} from 'react-native';
import {useTheme} from '../context/theme';

export default function Spinner({label, size = 'small'}) {
  const {colors} = useTheme();
  return (
    <ActivityIndicator aria-label={label} size={size} color={colors.accent} />
  );
}
