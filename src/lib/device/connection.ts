import { configure, useNetInfo } from '@react-native-community/netinfo';

// Left on, NetInfo checks reachability by polling a third party's server.
configure({ reachabilityShouldRun: () => false });

/** False until the device says that it has no network. */
export const useIsOffline = (): boolean => useNetInfo().isConnected === false;
