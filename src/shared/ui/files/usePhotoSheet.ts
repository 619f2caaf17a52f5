import { useMutation } from '@tanstack/react-query';
import { AppError, hasErrorCode } from '../../application/AppError';
import { refusalOf } from '../../application/fileRefusal';
import type { Device } from '../../application/ports/Device';
import type { PickedFile } from '../../application/ports/PickedFile';
import { DEVICE } from '../../application/tokens';
import { SHOWN_INLINE } from '../errorMessage';
import { useService } from '../hooks/useService';

interface PhotoSheetModel {
  takePhoto: () => void;
  chooseFromGallery: () => void;
  openSettings: () => void;
  isPicking: boolean;
  error: unknown;
  isAccessRefused: boolean;
}

async function askAndCapture(device: Device): Promise<PickedFile | undefined> {
  const access = await device.permissions.requestCamera();
  if (access !== 'granted') {
    throw new AppError(`camera_${access}`);
  }
  return device.photos.fromCamera();
}

export function usePhotoSheet(
  onPicked: (photo: PickedFile) => void,
): PhotoSheetModel {
  const device = useService(DEVICE);
  const picking = useMutation({
    mutationFn: async (source: 'camera' | 'gallery') => {
      const photo = await (source === 'camera'
        ? askAndCapture(device)
        : device.photos.fromGallery());
      const refusal = photo && refusalOf(photo);
      if (refusal) {
        throw new AppError(refusal);
      }
      return photo;
    },
    onSuccess: photo => photo && onPicked(photo),
    meta: SHOWN_INLINE,
  });
  const settings = useMutation({
    mutationFn: () => device.permissions.openSettings(),
  });

  return {
    takePhoto: () => picking.mutate('camera'),
    chooseFromGallery: () => picking.mutate('gallery'),
    openSettings: () => settings.mutate(),
    isPicking: picking.isPending,
    error: picking.error,
    isAccessRefused:
      hasErrorCode(picking.error, 'camera_refused') ||
      hasErrorCode(picking.error, 'photos_refused'),
  };
}
