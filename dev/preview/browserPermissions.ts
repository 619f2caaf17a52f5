import type { SystemPermissions } from '../../src/shared/application/ports/SystemPermissions';

let isCameraRefused = new URLSearchParams(location.search).has('refuseCamera');

/** Open the preview with `?refuseCamera` to see the refusal. "Open settings" then grants it. */
export const browserPermissions: SystemPermissions = {
  requestCamera: async () => (isCameraRefused ? 'refused' : 'granted'),
  async openSettings() {
    isCameraRefused = false;
  },
};
