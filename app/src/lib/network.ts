import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server-url';

// Left alone, NetInfo probes a Google host.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityTest: (response) => Promise.resolve(response.ok),
});

export function watchNetwork(report: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
