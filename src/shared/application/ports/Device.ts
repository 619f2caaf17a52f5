import type { Metrics } from 'react-native-safe-area-context';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkMonitor } from './NetworkMonitor';

/** The app's outside world. The phone's entry hands in the native one. */
export interface Device {
  apiUrl: string;
  /** The phone's language, as a tag such as `fr-FR`. */
  locale: string;
  initialSafeArea: Metrics | null;
  network: NetworkMonitor;
  openStorage(name: string): KeyValueStorage;
}
