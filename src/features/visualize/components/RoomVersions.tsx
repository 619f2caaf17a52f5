import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Chip } from '../../../shared/ui';
import { isDrawn } from '../domain/rooms';
import type {
  ShownVersion,
  VisualizeViewModel,
} from '../hooks/useVisualizeScreen';
import { BeforeAfterSlider } from './BeforeAfterSlider';
import { UndrawnVersion } from './UndrawnVersion';
import { VersionStrip } from './VersionStrip';
import { VersionToolbar } from './VersionToolbar';

export function RoomVersions({
  room,
  version,
  view,
}: ShownVersion & { view: VisualizeViewModel }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {view.rooms.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {view.rooms.map(each => (
            <Chip
              key={each.latest.sourcePhotoKey}
              label={each.name}
              isSelected={each === room}
              onPress={() => view.show(each.latest.id)}
            />
          ))}
        </View>
      )}
      {isDrawn(version) ? (
        <>
          <BeforeAfterSlider version={version} />
          <VersionToolbar
            key={version.id}
            roomName={room.name}
            version={version}
          />
        </>
      ) : (
        <UndrawnVersion version={version} requests={view.requests} />
      )}
      <Caption>{t('visualize.versions')}</Caption>
      <VersionStrip
        versions={room.versions}
        captionOf={each =>
          `${each.version} · ${each.prompt || t('visualize.defaultLook')}`
        }
        selectedId={version.id}
        onSelect={view.show}
      />
    </>
  );
}
