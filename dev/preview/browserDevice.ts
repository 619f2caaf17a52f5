import type { Device } from '../../src/shared/application/ports/Device';
import { openBrowserFolder } from './browserFolder';
import { browserNetwork } from './browserNetwork';
import { browserPdfPreviewer } from './browserPdfPreviewer';
import { browserPermissions } from './browserPermissions';
import { browserDocuments, browserPhotos } from './browserPickers';
import { browserShareSheet } from './browserShareSheet';
import { openBrowserStorage } from './browserStorage';

export const browserDevice: Device = {
  apiUrl: `${location.origin}/api`,
  locale: navigator.language,
  initialSafeArea: null,
  network: browserNetwork,
  photos: browserPhotos,
  documents: browserDocuments,
  permissions: browserPermissions,
  pdfPreviewer: browserPdfPreviewer,
  shareSheet: browserShareSheet,
  openStorage: openBrowserStorage,
  openFolder: openBrowserFolder,
};
