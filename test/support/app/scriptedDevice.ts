import type { FileKind } from '@aplomb/core';
import { AppError } from '../../../src/shared/application/AppError';
import type {
  DocumentChooser,
  DocumentRequest,
} from '../../../src/shared/application/ports/DocumentChooser';
import type { PhotoSource } from '../../../src/shared/application/ports/PhotoSource';
import type {
  FileLabel,
  ShareSheet,
} from '../../../src/shared/application/ports/ShareSheet';
import type { SystemPermissions } from '../../../src/shared/application/ports/SystemPermissions';
import type { MemoryDisk } from './MemoryDisk';

/** As on a phone, the type comes from the name. */
interface FileToPick {
  name: string;
  bytes: Uint8Array;
}

const MIME_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
};

function pickFrom(
  disk: MemoryDisk,
  { name, bytes }: FileToPick,
  kind: FileKind,
) {
  const extension = name.split('.').at(-1) ?? '';
  return {
    uri: disk.writeTemporary(bytes),
    name,
    mimeType: MIME_TYPES[extension] ?? 'application/octet-stream',
    byteCount: bytes.length,
    kind,
  };
}

/** The user cancels, unless the test has said what they pick. */
export class ScriptedPhotos implements PhotoSource {
  readonly opened: ('camera' | 'gallery')[] = [];
  isGalleryRefused = false;
  private readonly next: FileToPick[] = [];

  constructor(private readonly disk: MemoryDisk) {}

  willPick(bytes: Uint8Array, name = 'photo.jpg') {
    this.next.push({ name, bytes });
  }

  async fromCamera() {
    return this.open('camera');
  }

  async fromGallery() {
    if (this.isGalleryRefused) {
      throw new AppError('photos_refused');
    }
    return this.open('gallery');
  }

  private open(source: 'camera' | 'gallery') {
    this.opened.push(source);
    const photo = this.next.shift();
    return photo && pickFrom(this.disk, photo, 'photo');
  }
}

/** The user cancels, unless the test has said what they pick. */
export class ScriptedDocuments implements DocumentChooser {
  readonly requests: DocumentRequest[] = [];
  private readonly next: FileToPick[][] = [];

  constructor(private readonly disk: MemoryDisk) {}

  willPick(...files: FileToPick[]) {
    this.next.push(files);
  }

  async choose(request: DocumentRequest) {
    this.requests.push(request);
    const files = this.next.shift() ?? [];
    return files.map(file => pickFrom(this.disk, file, 'document'));
  }
}

export class ScriptedPermissions implements SystemPermissions {
  camera: 'granted' | 'refused' | 'unavailable' = 'granted';
  hasOpenedSettings = false;

  async requestCamera() {
    return this.camera;
  }

  async openSettings() {
    this.hasOpenedSettings = true;
  }
}

export class RecordingShareSheet implements ShareSheet {
  readonly shared: (FileLabel & { bytes: Buffer })[] = [];

  constructor(private readonly disk: MemoryDisk) {}

  async open(uri: string, label: FileLabel) {
    this.shared.push({ ...label, bytes: this.disk.read(uri) });
  }
}
