import {copyFile} from '@dr.pogodin/react-native-fs';
import {isKnownType, pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {ErrorCode} from '../utils/errors';
import {fileSystem} from './file_system';
import {toFilePath, toFileUri} from './file_uri';
import {isPickerCancellation} from './picker_cancellation';
import {rethrowWriteErrorAs, toWriteError} from './write_errors';

// ios/Galpi/Info.plist declares the identifiers other than PDF's.
const IOS_TYPE_IDENTIFIERS = {
  hwp: 'com.hancom.hwp',
  hwpx: 'com.hancom.hwpx',
  pdf: 'com.adobe.pdf',
  hopa: 'app.galpi.hopa',
};

const ANDROID_MIME_TYPES = [
  'application/pdf',
  'application/x-hwp',
  'application/hwp',
  'application/haansofthwp',
  'application/vnd.hancom.hwp',
  'application/hwp+zip',
  'application/x-hwpx',
  'application/haansofthwpx',
  'application/vnd.hancom.hwpx',
  // Providers report these for extensions that they do not know.
  'application/octet-stream',
  'application/zip',
  'application/x-zip',
];

/** Another installed app can claim an extension under its own identifier. */
function getIosTypeIdentifiers() {
  const installedIdentifiers = Object.keys(IOS_TYPE_IDENTIFIERS)
    .map(extension => isKnownType({kind: 'extension', value: extension}).UTType)
    .filter(Boolean);
  return [
    ...new Set([
      ...Object.values(IOS_TYPE_IDENTIFIERS),
      ...installedIdentifiers,
    ]),
  ];
}

/** Only Android's `open` mode filters reliably by several MIME types. */
function getPickOptions() {
  return Platform.OS === 'ios'
    ? {mode: 'import', type: getIosTypeIdentifiers()}
    : {mode: 'open', type: ANDROID_MIME_TYPES};
}

/** `uri` is a temporary copy on iOS, and the user's own file on Android. */
function toSourceFile({uri, name, size}) {
  const temporaryPath = Platform.OS === 'ios' ? toFilePath(uri) : null;
  return {
    name: name ?? '',
    sizeBytes: size ?? null,
    copyTo: path =>
      copyFile(temporaryPath ?? uri, path).catch(
        rethrowWriteErrorAs(ErrorCode.FILE_UNREADABLE),
      ),
    async release() {
      if (temporaryPath) {
        await fileSystem.remove(temporaryPath);
      }
    },
  };
}

export const documentPicker = {
  async pickFiles() {
    try {
      const files = await pick({
        ...getPickOptions(),
        allowMultiSelection: true,
      });
      return files.map(toSourceFile);
    } catch (error) {
      if (isPickerCancellation(error)) {
        return [];
      }
      throw await toWriteError(error, ErrorCode.IO_FAILED);
    }
  },

  async saveFile({path, fileName, mimeType}) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName,
        mimeType,
        copy: true,
      });
      // On iOS `error` only means that the saved file's metadata is unreadable.
      if (Platform.OS === 'android' && result.error) {
        throw new Error(result.error);
      }
      return true;
    } catch (error) {
      if (isPickerCancellation(error)) {
        return false;
      }
      throw await toWriteError(error, ErrorCode.IO_FAILED);
    }
  },
};
