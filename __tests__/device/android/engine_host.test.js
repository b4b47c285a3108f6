import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import EngineHost from '../../../src/platform/engine_host';
import {nativeRenderer} from '../../support/device/native_modules';

function mountHost() {
  render(<EngineHost onMessage={jest.fn()} onTerminate={jest.fn()} />);
  return waitFor(() => screen.UNSAFE_getByType(WebView), {timeout: 10000});
}

test("a host terminates its predecessor's renderer process", async () => {
  await mountHost();

  expect(nativeRenderer.terminateEngineProcess).toHaveBeenCalledTimes(1);
});

test('the renderer process is tracked once the page has loaded', async () => {
  const webView = await mountHost();

  fireEvent(webView, 'load');

  expect(nativeRenderer.trackEngineProcess).toHaveBeenCalledTimes(1);
});
