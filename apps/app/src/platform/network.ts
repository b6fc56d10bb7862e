import NetInfo from '@react-native-community/netinfo';
import { backendUrl } from './backend';

/** Calls back with the present state and with each change. */
export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  // By default NetInfo would probe Google.
  NetInfo.configure({
    reachabilityUrl: `${backendUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
