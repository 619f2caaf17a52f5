import ImagePlus from 'lucide-react-native/icons/image-plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/application/AppError';
import {
  BackHeader,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenScroll,
  type ScreenProps,
} from '../../../shared/ui';
import { PhotoSheet } from '../../../shared/ui/files';
import { IllustrativeNote } from '../components/IllustrativeNote';
import { NewRoomSetup } from '../components/NewRoomSetup';
import { RefineBar } from '../components/RefineBar';
import { RoomVersions } from '../components/RoomVersions';
import { useVisualizeScreen } from '../hooks/useVisualizeScreen';

export function VisualizeScreen({
  route,
}: ScreenProps<'Visualize'>): ReactElement {
  const { t } = useTranslation();
  const view = useVisualizeScreen(route.params.renderingId);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { shown, newRoom, setNewRoom } = view;
  const pickPhoto = (): void => setIsPickingPhoto(true);
  const header = (
    <BackHeader
      title={t('visualize.title')}
      subtitle={view.subtitle}
      action={
        <IconButton
          icon={ImagePlus}
          label={t('visualize.addRoom')}
          onPress={pickPhoto}
        />
      }
    />
  );
  const footer = (
    <>
      <IllustrativeNote />
      {(newRoom ?? shown) && (
        <RefineBar
          isFirstRender={newRoom !== undefined}
          isDisabled={view.isRenderingDisabled}
          onRender={view.render}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isAiUnavailable={
        shown?.version.failure === 'ai_unavailable' ||
        hasErrorCode(view.requests.error, 'ai_unavailable')
      }
    >
      <ScreenScroll>
        {newRoom && <NewRoomSetup room={newRoom} onChange={setNewRoom} />}
        {shown && <RoomVersions {...shown} view={view} />}
        {!newRoom && !shown && (
          <EmptyState
            icon={WandSparkles}
            title={t('visualize.empty.title')}
            message={t('visualize.empty.message')}
          >
            <Button
              icon={ImagePlus}
              label={t('visualize.empty.action')}
              onPress={pickPhoto}
            />
          </EmptyState>
        )}
      </ScreenScroll>
      {isPickingPhoto && (
        <PhotoSheet
          title={t('visualize.addRoom')}
          onPicked={photo =>
            setNewRoom({ roomType: 'living', ...newRoom, photo })
          }
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </Screen>
  );
}
