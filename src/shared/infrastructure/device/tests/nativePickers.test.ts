import { BYTES_PER_MB } from '@aplomb/core';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativeDocuments } from '../nativeDocuments';
import { nativePermissions } from '../nativePermissions';
import { nativePhotos } from '../nativePhotos';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-fs', () => ({ stat: async () => ({ size: 1_234 }) }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'application/pdf', images: 'image/*' },
}));

beforeEach(() => jest.clearAllMocks());

describe('photos', () => {
  it('are limited on both sides, without which the library resizes nothing', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    await nativePhotos.fromGallery();

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 2_048, maxHeight: 2_048 }),
    );
  });

  it('that iOS calls image/jpg are JPEG', async () => {
    jest.mocked(launchCamera).mockResolvedValue({
      assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }],
    });

    expect((await nativePhotos.fromCamera())?.mimeType).toBe('image/jpeg');
  });

  it('give nothing when the user cancels', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await nativePhotos.fromCamera()).toBeUndefined();
  });

  it('fail with the reason when access is refused', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'permission' });

    await expect(nativePhotos.fromGallery()).rejects.toMatchObject({
      code: 'photos_refused',
    });
  });
});

describe('the camera permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'refused'],
    ['blocked', 'refused'],
    ['unavailable', 'unavailable'],
  ] as const)('reads %s as %s', async (status, access) => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await nativePermissions.requestCamera()).toBe(access);
  });
});

describe('documents', () => {
  const choosePdf = () =>
    nativeDocuments.choose({ accept: 'pdf', isMultiple: false });

  function userPicks(size: number | null, copy: object) {
    const file = {
      uri: 'content://drive/1',
      name: 'DPE #2.pdf',
      type: 'application/pdf',
      size,
    };
    (pick as jest.Mock).mockResolvedValue([file]);
    (keepLocalCopy as jest.Mock).mockResolvedValue([copy]);
  }

  it('of unknown size are measured on a local copy', async () => {
    userPicks(null, { status: 'success', localUri: 'file:///cache/document' });

    expect(await choosePdf()).toMatchObject([
      { uri: 'file:///cache/document', name: 'DPE #2.pdf', byteCount: 1_234 },
    ]);
  });

  it('are not fetched when they are known to be too large', async () => {
    userPicks(25 * BYTES_PER_MB, {});

    expect(await choosePdf()).toMatchObject([{ byteCount: 25 * BYTES_PER_MB }]);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('fail when the copy does, which the library reports as a result', async () => {
    userPicks(100, { status: 'error', copyError: 'No network' });

    await expect(choosePdf()).rejects.toMatchObject({ code: 'pick_failed' });
  });

  it('are none when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await choosePdf()).toEqual([]);
  });
});
