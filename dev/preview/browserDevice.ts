import type { Device } from '../../src/shared/application/ports/Device';
import { browserNetwork } from './browserNetwork';
import { openBrowserStorage } from './browserStorage';

export const browserDevice: Device = {
  apiUrl: `${location.origin}/api`,
  locale: navigator.language,
  initialSafeArea: null,
  network: browserNetwork,
  openStorage: openBrowserStorage,
};
