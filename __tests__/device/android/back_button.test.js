import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createFakeDocumentBytes} from '../../../dev/engine.fake';
import {
  findFirstPageImageUri,
  launchApp,
} from '../../support/device/launch_app';
import {
  nativeIncomingFiles,
  storage,
} from '../../support/device/native_modules';

const PANEL_NAMES = ['Annotate', 'Search', 'Thumbnails'];

async function launchReader() {
  const bytes = createFakeDocumentBytes({format: 'hwp', pages: ['1', '2']});
  nativeIncomingFiles.takeFiles.mockResolvedValueOnce([
    {id: 'file-1', name: 'Report.hwp', sizeBytes: bytes.length},
  ]);
  nativeIncomingFiles.copyFile.mockImplementation((id, path) =>
    storage.writeAllBytes(path, bytes),
  );
  launchApp();
  await findFirstPageImageUri();
}

/** The bar's button of each open panel is selected. */
function listOpenPanels() {
  return PANEL_NAMES.filter(name =>
    screen.queryByRole('button', {name, selected: true}),
  );
}

function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back closes the panels from the newest to the oldest, and then the Reader', async () => {
  await launchReader();
  PANEL_NAMES.forEach(name =>
    fireEvent.press(screen.getByRole('button', {name})),
  );
  expect(listOpenPanels()).toEqual(['Annotate', 'Search', 'Thumbnails']);

  pressBack();
  expect(listOpenPanels()).toEqual(['Annotate', 'Search']);

  pressBack();
  expect(listOpenPanels()).toEqual(['Annotate']);

  pressBack();
  expect(listOpenPanels()).toEqual([]);
  expect(screen.getByTestId('viewport')).toBeOnTheScreen();

  pressBack();
  expect(screen.queryByTestId('viewport')).toBeNull();
});
