import {render, screen, waitFor} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import EngineHost from '../../../src/platform/engine_host';

jest.useFakeTimers();

/** Renders the device's engine host, and resolves to its WebView. */
export function renderEngineHost(props) {
  render(<EngineHost {...props} />);
  return waitFor(() => screen.UNSAFE_getByType(WebView));
}
