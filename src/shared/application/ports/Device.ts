import type { Metrics } from 'react-native-safe-area-context';
import type { DocumentChooser } from './DocumentChooser';
import type { FileFolder } from './FileFolder';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PdfPreviewer } from './PdfPreviewer';
import type { PhotoSource } from './PhotoSource';
import type { ShareSheet } from './ShareSheet';
import type { SystemPermissions } from './SystemPermissions';

/** The app's outside world. The phone's entry hands in the native one. */
export interface Device {
  apiUrl: string;
  /** The phone's language, as a tag such as `fr-FR`. */
  locale: string;
  initialSafeArea: Metrics | null;
  network: NetworkMonitor;
  photos: PhotoSource;
  documents: DocumentChooser;
  permissions: SystemPermissions;
  pdfPreviewer: PdfPreviewer;
  shareSheet: ShareSheet;
  openStorage(name: string): KeyValueStorage;
  openFolder(name: string): FileFolder;
}
