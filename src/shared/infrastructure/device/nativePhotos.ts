import { LIMITS } from '@aplomb/core';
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
  fromGallery: async () =>
    toPhoto(await launchImageLibrary(COMPRESSED_PHOTO), 'photos_refused'),
};
