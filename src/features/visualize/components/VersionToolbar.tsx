import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Calculator from 'lucide-react-native/icons/calculator';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, IconRow, Sheet, Text } from '../../../shared/ui';
import type { DrawnVersion } from '../domain/rooms';
import { useVersionActions } from '../hooks/useVersionActions';
import { DeleteVersionButton } from './DeleteVersionButton';

export function VersionToolbar({
  roomName,
  version,
}: {
  roomName: string;
  version: DrawnVersion;
}): ReactElement {
  const { t } = useTranslation();
  const actions = useVersionActions(roomName, version);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View className="-my-1 -mr-3 flex-row items-center">
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Button
          variant="link"
          size="sm"
          icon={Calculator}
          label={t('visualize.estimate')}
          onPress={actions.estimate}
        />
        <Button
          variant="link"
          size="sm"
          icon={version.isSaved ? BookmarkCheck : Bookmark}
          label={t(version.isSaved ? 'visualize.saved' : 'visualize.save')}
          onPress={actions.toggleSaved}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        label={t('visualize.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet
          title={t('visualize.version', { version: version.version })}
          onClose={() => setIsMenuOpen(false)}
        >
          <Text tone="muted">
            {version.prompt || t('visualize.defaultLook')}
          </Text>
          <IconRow
            icon={Share}
            title={t('visualize.share')}
            isDisabled={actions.isSharing}
            onPress={actions.share}
          />
          <IconRow
            icon={ImageIcon}
            title={t(
              actions.isCover ? 'visualize.isCover' : 'visualize.makeCover',
            )}
            isDisabled={actions.isCover}
            onPress={actions.makeCover}
          />
          <DeleteVersionButton isInMenu version={version} />
        </Sheet>
      )}
    </View>
  );
}
