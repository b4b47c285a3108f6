import {fireEvent} from '@testing-library/react-native';
import {renderEngineHost} from '../../support/device/engine_host';
import {nativeRenderer} from '../../support/device/native_modules';

test("a host terminates its predecessor's renderer process", async () => {
  await renderEngineHost();

  expect(nativeRenderer.terminateEngineProcess).toHaveBeenCalledTimes(1);
});

test('the renderer process is tracked once the page has loaded', async () => {
  const webView = await renderEngineHost();

  fireEvent(webView, 'load');

  expect(nativeRenderer.trackEngineProcess).toHaveBeenCalledTimes(1);
});
