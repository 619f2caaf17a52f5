import type { PickedFile } from './PickedFile';

/** Each gives a photo of at most 2048 px, or nothing if the user cancels. */
export interface PhotoSource {
  fromCamera(): Promise<PickedFile | undefined>;
  /** Fails with `photos_refused` where the system forbids it. */
  fromGallery(): Promise<PickedFile | undefined>;
}
