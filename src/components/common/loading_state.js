import {StyleSheet, View} from 'react-native';
import Spinner from './spinner';
import Text from './text';

/** A centred spinner over `message`, for an area whose content is loading. */
export default function LoadingState({message}) {
  return (
    <View style={styles.container}>
      <Spinner size="large" label={message} />
      <Text aria-hidden color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16},
});
