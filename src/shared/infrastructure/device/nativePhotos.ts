import { LIMITS } from '@aplomb/core';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../../application/AppError';
import type { PhotoSource } from '../../application/ports/PhotoSource';
import type { PickedFile } from '../../application/ports/PickedFile';

const COMPRESSED_PHOTO: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LIMITS.photoSidePixels,
  maxHeight: LIMITS.photoSidePixels,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const GALLERY_CLOSING_MS = 600;

/** On iOS the library answers while the gallery is still sliding away. A sheet closed at that moment would stay on screen. */
async function untilGalleryHasClosed(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, GALLERY_CLOSING_MS));
  }
}

function toPhoto(
  { assets, errorCode, errorMessage }: ImagePickerResponse,
  refusal: 'camera_refused' | 'photos_refused',
): PickedFile | undefined {
  if (errorCode) {
    const failures = {
      permission: refusal,
      camera_unavailable: 'camera_unavailable',
      others: 'pick_failed',
    } as const;
    throw new AppError(failures[errorCode], errorMessage);
  }
  const photo = assets?.[0];
  if (!photo?.uri) {
    return undefined;
  }
  return {
    uri: photo.uri,
    name: photo.fileName ?? 'photo.jpg',
    // iOS says `image/jpg`, which is not a registered type.
    mimeType:
      !photo.type || photo.type === 'image/jpg' ? 'image/jpeg' : photo.type,
    byteCount: photo.fileSize ?? 0,
    kind: 'photo',
  };
}

export const nativePhotos: PhotoSource = {
  fromCamera: async () =>
    toPhoto(await launchCamera(COMPRESSED_PHOTO), 'camera_refused'),
  async fromGallery() {
    const response = await launchImageLibrary(COMPRESSED_PHOTO);
    await untilGalleryHasClosed();
    return toPhoto(response, 'photos_refused');
  },
};
