import {waitFor} from '@testing-library/react-native';
import {incomingFiles} from '../../src/platform/incoming_files';
import {createNativeError} from '../support/device/native_error';
import {nativeIncomingFiles} from '../support/device/native_modules';

const NATIVE_FILE = {id: 'file-1', name: '보고서 50%.hwp', sizeBytes: 3e9};

async function receiveAtColdStart(nativeFile = NATIVE_FILE) {
  nativeIncomingFiles.takeFiles.mockResolvedValueOnce([nativeFile]);
  let unsubscribe;
  const [file] = await new Promise(resolve => {
    unsubscribe = incomingFiles.subscribe(resolve);
  });
  unsubscribe();
  return file;
}

test('a file from a cold start is delivered with its size, not yet copied', async () => {
  const file = await receiveAtColdStart();

  expect(file).toMatchObject({name: '보고서 50%.hwp', sizeBytes: 3e9});
  expect(nativeIncomingFiles.copyFile).not.toHaveBeenCalled();
});

test('files that arrive together while the app runs are delivered together', async () => {
  const listener = jest.fn();
  const unsubscribe = incomingFiles.subscribe(listener);
  nativeIncomingFiles.takeFiles.mockResolvedValueOnce([
    {id: '1', name: 'a.pdf'},
    {id: '2', name: 'b.hwp'},
  ]);

  nativeIncomingFiles.emit('onFilesReceived');
  await waitFor(() => expect(listener).toHaveBeenCalled());
  unsubscribe();

  expect(listener.mock.calls).toMatchObject([
    [[{name: 'a.pdf'}, {name: 'b.hwp'}]],
  ]);
});

test('a file of unknown size has the size null', async () => {
  const file = await receiveAtColdStart({id: '1', name: 'a.pdf'});

  expect(file.sizeBytes).toBeNull();
});

test('a file that its sender no longer provides rejects with FILE_UNREADABLE', async () => {
  const file = await receiveAtColdStart();
  nativeIncomingFiles.copyFile.mockRejectedValueOnce(
    createNativeError('ERR_UNEXPECTED'),
  );

  await expect(file.copyTo('/documents/staged')).rejects.toMatchObject({
    code: 'FILE_UNREADABLE',
  });
});

test('releasing a file releases it natively', async () => {
  const file = await receiveAtColdStart();

  await file.release();

  expect(nativeIncomingFiles.releaseFile).toHaveBeenCalledWith('file-1');
});
