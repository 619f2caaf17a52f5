import { API_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { Device } from '../../application/ports/Device';
import { createNativeNetwork } from './nativeNetwork';

export function createNativeDevice(): Device {
  if (!API_URL) {
    throw new Error(
      'API_URL is not set. Copy .env.example to .env, then bundle again with --reset-cache.',
    );
  }
  return {
    apiUrl: API_URL,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    initialSafeArea: initialWindowMetrics,
    network: createNativeNetwork(),
    openStorage: createAsyncStorage,
  };
}
