import {requireNativeModule} from 'expo';
import {ErrorCode} from '../utils/errors';
import {rethrowWriteErrorAs} from './write_errors';

const NativeIncomingFiles = requireNativeModule('IncomingFiles');

function toSourceFile({id, name, sizeBytes}) {
  return {
    name,
    sizeBytes: sizeBytes ?? null,
    copyTo: path =>
      NativeIncomingFiles.copyFile(id, path).catch(
        rethrowWriteErrorAs(ErrorCode.FILE_UNREADABLE),
      ),
    release: () => NativeIncomingFiles.releaseFile(id),
  };
}

export const incomingFiles = {
  /** The native queue keeps files that arrived before the subscription. */
  subscribe(listener) {
    async function deliverFiles() {
      const files = await NativeIncomingFiles.takeFiles();
      if (files.length > 0) {
        listener(files.map(toSourceFile));
      }
    }

    const subscription = NativeIncomingFiles.addListener(
      'onFilesReceived',
      deliverFiles,
    );
    deliverFiles();
    return () => subscription.remove();
  },
};
