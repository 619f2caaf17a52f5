import type { ShareSheet } from '../../src/shared/application/ports/ShareSheet';

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async open(uri, { fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
