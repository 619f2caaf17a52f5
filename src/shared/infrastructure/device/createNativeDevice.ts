import { API_URL } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { Device } from '../../application/ports/Device';
import { nativeDocuments } from './nativeDocuments';
import { openNativeFolder } from './nativeFolder';
import { createNativeNetwork } from './nativeNetwork';
import { nativePdfPreviewer } from './nativePdfPreviewer';
import { nativePermissions } from './nativePermissions';
import { nativePhotos } from './nativePhotos';
import { nativeShareSheet } from './nativeShareSheet';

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
    photos: nativePhotos,
    documents: nativeDocuments,
    permissions: nativePermissions,
    pdfPreviewer: nativePdfPreviewer,
    shareSheet: nativeShareSheet,
    openStorage: createAsyncStorage,
    openFolder: openNativeFolder,
  };
}
