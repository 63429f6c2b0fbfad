import { configure, useNetInfo } from '@react-native-community/netinfo';

// On iOS the reachability check would request a Google URL every 60 seconds.
configure({ reachabilityShouldRun: () => false });

/** False while the connection state is still unknown. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
