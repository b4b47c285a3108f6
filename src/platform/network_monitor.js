import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google server to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor = {
  /** An unknown state counts as connected, so that it does not stop sync. */
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) => listener(isConnected ?? true)),
};
