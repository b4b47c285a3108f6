import {AccessibilityInfo, Platform} from 'react-native';
import Toast from 'react-native-simple-toast';

export const toast = {
  showMessage(text) {
    Toast.show(text, Toast.SHORT);
    // TalkBack reads a toast by itself. On iOS it is an ordinary view.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  },
};
