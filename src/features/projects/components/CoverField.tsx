import type { Project } from '@aplomb/core';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { Icon, IconRow, PressableCard, Text } from '../../../shared/ui';
import { PhotoSheet } from '../../../shared/ui/files';
import type { CoverChange } from '../application/ReviseProjectUseCase';
import { ProjectCover } from './ProjectCover';

interface Props {
  /** Absent on a project that is not saved yet. */
  project?: Project;
  change: CoverChange;
  onChange: (change: CoverChange) => void;
}

function pictureOf(
  change: CoverChange,
  project?: Project,
): ReactElement | null {
  if (change === 'removed') {
    return null;
  }
  if (change === 'unchanged') {
    return project?.coverPhotoKey ? <ProjectCover project={project} /> : null;
  }
  return <Image source={{ uri: change.uri }} style={StyleSheet.absoluteFill} />;
}

export function CoverField({ project, change, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const picture = pictureOf(change, project);

  function remove(): void {
    onChange(project?.coverPhotoKey ? 'removed' : 'unchanged');
    setIsChoosing(false);
  }

  return (
    <View>
      {picture ? (
        <PressableCard
          aria-label={t('projects.cover.change')}
          onPress={() => setIsChoosing(true)}
          className="h-32 md:h-56"
        >
          {picture}
          <View className="absolute bottom-2 right-2 rounded-full bg-card p-2.5">
            <Icon icon={Camera} tone="accent" />
          </View>
        </PressableCard>
      ) : (
        <Pressable
          role="button"
          onPress={() => setIsChoosing(true)}
          className="min-h-16 flex-row items-center justify-center gap-2 rounded-2xl border border-dashed border-muted-foreground/60 p-3 active:opacity-70"
        >
          <Icon icon={Camera} tone="accent" />
          <Text weight="medium" tone="accent" className="shrink">
            {t('projects.cover.add')}
          </Text>
        </Pressable>
      )}
      {isChoosing && (
        <PhotoSheet
          title={t('projects.cover.title')}
          onPicked={onChange}
          onClose={() => setIsChoosing(false)}
        >
          {picture && (
            <IconRow
              icon={Trash}
              tone="destructive"
              title={t('projects.cover.remove')}
              onPress={remove}
            />
          )}
        </PhotoSheet>
      )}
    </View>
  );
}
