import {StyleSheet} from 'react-native';
import Text from '../common/text';

export default function SettingsParagraph(props) {
  return <Text selectable style={styles.paragraph} {...props} />;
}

const styles = StyleSheet.create({paragraph: {padding: 16}});
