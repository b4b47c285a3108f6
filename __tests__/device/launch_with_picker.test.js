import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createFakeDocumentBytes} from '../../dev/engine.fake';
import {
  findDocumentCard,
  findFirstPageImageUri,
  launchApp,
} from '../support/device/launch_app';
import {PROVIDER_URI} from '../support/device/native_file_system';
import {
  nativePicker,
  nativeRenderer,
  nativeSplashScreen,
  storage,
} from '../support/device/native_modules';

const PATH = '/cache/예산.pdf';
const URI = Platform.select({
  ios: 'file:///cache/%EC%98%88%EC%82%B0.pdf',
  android: PROVIDER_URI + PATH,
});

test('index.js launches, imports a picked PDF and shows it in the Reader', async () => {
  const bytes = createFakeDocumentBytes({format: 'pdf', pages: ['1', '2']});
  await storage.writeAllBytes(PATH, bytes);
  nativePicker.pick.mockResolvedValueOnce([
    {uri: URI, name: '예산.pdf', size: bytes.length, type: 'application/pdf'},
  ]);

  launchApp();
  fireEvent.press(await screen.findByRole('button', {name: 'Import'}));
  fireEvent.press(await findDocumentCard('예산'));

  expect(await findFirstPageImageUri()).toMatch(/^file:\/\/\/cache\/pages\//);
  expect(nativeRenderer.renderPage).toHaveBeenCalled();
  expect(nativeSplashScreen.hide).toHaveBeenCalled();
});
