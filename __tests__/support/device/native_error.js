import {Platform} from 'react-native';

export function createNativeError(code, message = 'The native call failed') {
  return Object.assign(new Error(message), {code});
}

export function createOutOfSpaceError() {
  return Platform.select({
    ios: createNativeError('NSCocoaErrorDomain:640', '공간이 부족합니다.'),
    android: createNativeError(
      'RNFS',
      'write failed: ENOSPC (No space left on device)',
    ),
  });
}
