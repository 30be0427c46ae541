import NetInfo from '@react-native-community/netinfo';

// Only our own server matters, so no outside address is probed.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls back with whether there is a network, now and on each change. */
export const watchNetwork = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
