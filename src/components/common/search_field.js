import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {FONT_FAMILY} from '../../theme/typography';
import {createThemedStyles} from '../context/theme';
import Icon from './icon';
import IconButton from './icon_button';
import {useInputAppearance} from './use_input_appearance';

/**
 * The input is uncontrolled, so that it never interrupts Hangul composition.
 * To replace its text, remount it with another `key` and `defaultValue`.
 */
export default function SearchField({
  label,
  defaultValue = '',
  onChangeText,
  style,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const appearance = useInputAppearance();
  const inputRef = useRef(null);
  const [initialValue] = useState(defaultValue);
  const [hasText, setHasText] = useState(defaultValue !== '');

  function handleChangeText(text) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current.clear();
    inputRef.current.focus();
    handleChangeText('');
  }

  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={19} color="secondaryText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        defaultValue={initialValue}
        onChangeText={handleChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...appearance}
        {...props}
      />
      {hasText && (
        <IconButton
          icon="clear"
          color="secondaryText"
          label={t('common.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 15,
  },
}));
