import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {networkMonitor} from '../../src/platform/network_monitor';

const listener = jest.fn();
let unsubscribe;

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  globalThis.fetch = jest.fn(async () => ({status: 204}));
  unsubscribe = networkMonitor.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('a connection causes no reachability request', () => {
  emitNetworkState({type: 'wifi', isConnected: true});

  expect(listener).toHaveBeenLastCalledWith(true);
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test('a lost connection is reported', () => {
  emitNetworkState({type: 'none', isConnected: false});

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state counts as connected', () => {
  emitNetworkState({type: 'unknown', isConnected: null});

  expect(listener).toHaveBeenLastCalledWith(true);
});
