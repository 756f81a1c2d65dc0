import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(healthUrl: string, onChange: (online: boolean) => void): () => void {
  // Left alone, NetInfo would ask a Google address.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: async ({ ok }) => ok,
    reachabilityLongTimeout: 5 * 60_000,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
