import {fireEvent} from '@testing-library/react-native';
import {renderEngineHost} from '../support/device/engine_host';

test('the WebView navigates to the engine page only', async () => {
  const {source, onShouldStartLoadWithRequest} = (await renderEngineHost())
    .props;

  expect(onShouldStartLoadWithRequest({url: source.uri})).toBe(true);
  expect(onShouldStartLoadWithRequest({url: 'https://example.invalid/'})).toBe(
    false,
  );
});

test.each(['contentProcessDidTerminate', 'renderProcessGone', 'error'])(
  'the WebView event %s is reported as a termination',
  async eventName => {
    const onTerminate = jest.fn();
    const webView = await renderEngineHost({onTerminate});

    fireEvent(webView, eventName);

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);
