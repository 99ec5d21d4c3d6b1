import NetInfo from '@react-native-community/netinfo';

export function observeConnectivity(onChange: (isOnline: boolean) => void): () => void {
  // The default reachability probe calls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
