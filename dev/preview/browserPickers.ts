import {
  LIMITS,
  PDF_MIME_TYPE,
  PICTURE_MIME_TYPES,
  type FileKind,
} from '@aplomb/core';
import type { DocumentChooser } from '../../src/shared/application/ports/DocumentChooser';
import type { PhotoSource } from '../../src/shared/application/ports/PhotoSource';
import type { PickedFile } from '../../src/shared/application/ports/PickedFile';
import { openFileDialog } from './fileDialog';

function toPickedFile(file: File, kind: FileKind): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    byteCount: file.size,
    kind,
  };
}

async function compress(photo: File): Promise<File> {
  const bitmap = await createImageBitmap(photo);
  const scale = LIMITS.photoSidePixels / Math.max(bitmap.width, bitmap.height);
  if (scale >= 1) {
    return photo;
  }
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: photo.type, quality: 0.8 });
  return new File([blob], photo.name, { type: blob.type });
}

async function pickPhoto(title: string): Promise<PickedFile | undefined> {
  const [photo] = await openFileDialog({
    title,
    mimeTypes: PICTURE_MIME_TYPES,
    isMultiple: false,
    samples: /^room/,
  });
  // What the browser cannot decode, such as HEIC, goes as it is. So does what Android cannot.
  return (
    photo && toPickedFile(await compress(photo).catch(() => photo), 'photo')
  );
}

export const browserPhotos: PhotoSource = {
  fromCamera: () => pickPhoto('Camera'),
  fromGallery: () => pickPhoto('Gallery'),
};

export const browserDocuments: DocumentChooser = {
  async choose({ accept, isMultiple }) {
    const isPdfOnly = accept === 'pdf';
    const files = await openFileDialog({
      title: 'Documents',
      mimeTypes: [PDF_MIME_TYPE, ...(isPdfOnly ? [] : PICTURE_MIME_TYPES)],
      isMultiple,
      samples: isPdfOnly ? /\.pdf$/ : /^(?!room)/,
    });
    return files.map(file => toPickedFile(file, 'document'));
  },
};
