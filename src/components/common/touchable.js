import {Pressable, StyleSheet} from 'react-native';

/** A button with the app's pressed and disabled states. */
export default function Touchable({style, disabled, onPress, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // The press event is dropped, so a store action can be passed as it is.
      onPress={() => onPress()}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
