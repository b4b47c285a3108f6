import Share from 'react-native-share';
import {ErrorCode} from '../utils/errors';
import {toFileUri} from './file_uri';
import {rethrowAs} from './native_errors';

export const shareSheet = {
  /**
   * `path` must be in the cache directory, the only one that Android can share.
   * There the promise resolves before the chosen app has read the file.
   */
  async shareFile({path, mimeType}) {
    const {success} = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    }).catch(rethrowAs(ErrorCode.IO_FAILED));
    return success;
  },
};
