import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../application/ports/NetworkMonitor';

export function createNativeNetwork(): NetworkMonitor {
  // NetInfo's own probe calls an outside host. Our calls tell us whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
