import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {getControlColor} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import {FONT_FAMILY} from '../../theme/typography';
import {createThemedStyles} from '../context/theme';
import ErrorText from './error_text';
import Text from './text';
import {useInputAppearance} from './use_input_appearance';

/**
 * A labelled input with its error below it. Pass `defaultValue`, not `value`:
 * a controlled input interrupts Hangul composition.
 */
export default function TextField({label, errorMessage, ...props}) {
  const styles = useStyles();
  const appearance = useInputAppearance();
  const [isFocused, setFocused] = useState(false);
  const hasError = Boolean(errorMessage);
  return (
    <View style={styles.field}>
      <Text variant="captionLabel" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
        {...appearance}
        {...props}
      />
      {hasError && <ErrorText message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {gap: 6},
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: getControlColor(theme),
    color: theme.colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  focused: {borderColor: theme.colors.accent},
  invalid: {borderColor: theme.colors.danger},
}));
