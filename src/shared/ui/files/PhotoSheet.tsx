import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../application/ports/PickedFile';
import { Button } from '../components/Button';
import { IconRow } from '../components/IconRow';
import { ErrorNotice, Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { errorMessage } from '../errorMessage';
import { usePhotoSheet } from './usePhotoSheet';

interface Props extends PropsWithChildren {
  title: string;
  /** Gets a photo that is within the limits, just before `onClose`. */
  onPicked: (photo: PickedFile) => void;
  onClose: () => void;
}

/** Camera or gallery. It stays open under the system's picker, to explain a refusal. */
export function PhotoSheet({
  title,
  onPicked,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = usePhotoSheet(photo => {
    onPicked(photo);
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      {sheet.isAccessRefused ? (
        <>
          <Notice message={errorMessage(sheet.error, t)} />
          <Button
            variant="secondary"
            label={t('files.openSettings')}
            onPress={sheet.openSettings}
          />
        </>
      ) : (
        <ErrorNotice error={sheet.error} />
      )}
      <IconRow
        icon={Camera}
        title={t('files.takePhoto')}
        isDisabled={sheet.isPicking}
        onPress={sheet.takePhoto}
      />
      <IconRow
        icon={Images}
        title={t('files.chooseFromGallery')}
        isDisabled={sheet.isPicking}
        onPress={sheet.chooseFromGallery}
      />
      {children}
    </Sheet>
  );
}
