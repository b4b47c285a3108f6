import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/device/launch_app';
import {nativeIncomingFiles} from '../support/device/native_modules';

test('an oversized file from another app is refused before it is copied', async () => {
  nativeIncomingFiles.takeFiles.mockResolvedValueOnce([
    {id: 'file-1', name: 'Scan.pdf', sizeBytes: 3e9},
  ]);

  launchApp();

  expect(
    await screen.findByText('File is larger than 200 MB.'),
  ).toBeOnTheScreen();
  expect(nativeIncomingFiles.copyFile).not.toHaveBeenCalled();
});
