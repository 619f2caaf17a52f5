import { changesOf, LIMITS } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { v5 as derivedId } from 'uuid';
import { RECORDS, USER_FILES } from '../../../shared/application/tokens';
import {
  useAppNavigation,
  useOpenProject,
  useService,
} from '../../../shared/ui';
import { MakeCoverUseCase } from '../application/MakeCoverUseCase';
import type { DrawnVersion } from '../domain/rooms';

interface VersionActions {
  isCover: boolean;
  isSharing: boolean;
  toggleSaved: () => void;
  makeCover: () => void;
  share: () => void;
  estimate: () => void;
}

export function useVersionActions(
  roomName: string,
  version: DrawnVersion,
): VersionActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const records = useService(RECORDS);
  const files = useService(USER_FILES);
  const makeCover = useService(MakeCoverUseCase);
  const { id, imageKey, isSaved } = version;

  const saving = useMutation({
    mutationFn: () =>
      records.edit(project.id, editor =>
        editor.change('rendering', id, { isSaved: !isSaved }),
      ),
  });
  const covering = useMutation({
    mutationFn: () => makeCover.execute(project, imageKey),
  });
  const sharing = useMutation({
    mutationFn: () =>
      files.share(project.id, imageKey, {
        fileName: `${roomName} v${version.version}.jpg`,
        mimeType: 'image/jpeg',
      }),
  });

  function estimate(): void {
    const changes = changesOf(version).map(change => change.prompt);
    const works =
      changes.length > 0 ? changes : [t('visualize.seed.defaultWork')];
    const text = [t('visualize.seed.opening', { room: roomName }), ...works]
      .join('\n- ')
      .slice(0, LIMITS.chatMessageCharacters);
    navigation.navigate('Assistant', {
      projectId: project.id,
      seed: { id: derivedId('estimate', id), text },
    });
  }

  return {
    isCover: project.coverPhotoKey === imageKey,
    isSharing: sharing.isPending,
    toggleSaved: saving.mutate,
    makeCover: covering.mutate,
    share: sharing.mutate,
    estimate,
  };
}
