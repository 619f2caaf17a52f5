import { isBeingRendered, type Rendering } from '@aplomb/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { Icon, Spinner, Text } from '../../../shared/ui';
import { StoredPicture } from '../../../shared/ui/files';

interface Props {
  versions: Rendering[];
  captionOf: (version: Rendering) => string;
  selectedId?: string;
  onSelect: (renderingId: string) => void;
}

function Thumbnail({ version }: { version: Rendering }): ReactElement {
  const { t } = useTranslation();
  if (version.imageKey) {
    return (
      <StoredPicture
        projectId={version.projectId}
        fileKey={version.imageKey}
        className="h-20 rounded-xl"
      />
    );
  }
  return (
    <View className="min-h-20 items-center justify-center gap-1 rounded-xl border border-dashed border-muted-foreground/60">
      {isBeingRendered(version) ? (
        <Spinner />
      ) : (
        <Icon
          icon={version.status === 'failed' ? CircleAlert : CloudUpload}
          tone="muted"
        />
      )}
      <Text size="xs" tone="muted">
        {t(`visualize.status.${version.status}`)}
      </Text>
    </View>
  );
}

/** Newest first, so that the one just asked for is in view however many there are. */
export function VersionStrip({
  versions,
  captionOf,
  selectedId,
  onSelect,
}: Props): ReactElement {
  return (
    <FlatList
      horizontal
      data={[...versions].reverse()}
      initialNumToRender={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      className="-mx-1 grow-0"
      renderItem={({ item }) => {
        const isSelected = item.id === selectedId;
        return (
          <Pressable
            role="button"
            aria-selected={isSelected}
            onPress={() => onSelect(item.id)}
            className="w-28 gap-1 active:opacity-70"
          >
            <View
              className={`rounded-2xl border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
            >
              <Thumbnail version={item} />
            </View>
            <Text
              size="xs"
              tone={isSelected ? 'accent' : 'muted'}
              numberOfLines={2}
              className="px-1"
            >
              {captionOf(item)}
            </Text>
          </Pressable>
        );
      }}
    />
  );
}
