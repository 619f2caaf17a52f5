import {
  copyFile,
  downloadFile,
  exists,
  moveFile,
  unlink,
} from 'react-native-fs';
import PdfThumbnail from 'react-native-pdf-thumbnail';
import Share from 'react-native-share';
import { openNativeFolder } from '../nativeFolder';
import { nativePdfPreviewer } from '../nativePdfPreviewer';
import { nativeShareSheet } from '../nativeShareSheet';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf-thumbnail', () => ({ generate: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(exists).mockResolvedValue(true);
});

describe('the folder', () => {
  const folder = openNativeFolder('files');
  const request = { url: 'https://aplomb.example/files/a', headers: {} };

  function serverAnswers(statusCode: number) {
    const promise = Promise.resolve({ jobId: 1, statusCode, bytesWritten: 9 });
    jest.mocked(downloadFile).mockReturnValue({ jobId: 1, promise });
  }

  it('decodes an address before it copies the file', async () => {
    await folder.copyIn('a', 'file:///tmp/s%C3%A9jour%201.jpg');

    expect(copyFile).toHaveBeenCalledWith(
      '/tmp/séjour 1.jpg',
      '/documents/files/a',
    );
  });

  it('gives a download its name only once it is whole', async () => {
    serverAnswers(200);

    await folder.download('a', request);

    expect(moveFile).toHaveBeenCalledWith(
      '/documents/files/a.partial',
      '/documents/files/a',
    );
  });

  it('keeps nothing of a refusal, which the library reports as a success', async () => {
    serverAnswers(404);

    expect(await folder.download('a', request)).toBe(404);
    expect(moveFile).not.toHaveBeenCalled();
  });

  it('fails a download that iOS leaves waiting to be resumed', async () => {
    jest.mocked(downloadFile).mockImplementation(({ resumable }) => {
      resumable?.();
      return { jobId: 1, promise: new Promise(() => {}) };
    });

    await expect(folder.download('a', request)).rejects.toThrow('interrupted');
  });

  it('does not unlink a missing file, on which the library fails', async () => {
    jest.mocked(exists).mockResolvedValue(false);

    await folder.remove('a');

    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('the share sheet', () => {
  const label = { fileName: 'Séjour 1.pdf', mimeType: 'application/pdf' };

  it('shares a copy in the cache, under the given name', async () => {
    await nativeShareSheet.open('file:///documents/files/a', label);

    expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toMatch(
      /^file:\/\/\/cache\/.+\/S%C3%A9jour%201\.pdf$/,
    );
  });

  it('does not take cancelling for a failure', async () => {
    await nativeShareSheet.open('file:///documents/files/a', label);

    expect(jest.mocked(Share.open).mock.lastCall?.[0].failOnCancel).toBe(false);
  });
});

describe('the PDF previewer', () => {
  it('draws the first page, which the library numbers 0', async () => {
    jest.mocked(PdfThumbnail.generate).mockImplementation(async (_, page) => ({
      uri: `page-${page}`,
      width: 1,
      height: 1,
    }));

    expect(await nativePdfPreviewer.drawFirstPage('file:///a')).toBe('page-0');
  });
});
