import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  useAppNavigation,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';
import { IllustrativeNote } from './IllustrativeNote';
import { VersionStrip } from './VersionStrip';

/** The versions that were saved to the project, for its screen. */
export function SavedRenderings(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const projectId = useOpenProject().id;
  const saved = useProjectRecords('rendering').filter(
    rendering => rendering.isSaved,
  );
  if (saved.length === 0) {
    return null;
  }
  return (
    <>
      <Caption className="mt-2">{t('visualize.savedTitle')}</Caption>
      <VersionStrip
        versions={saved}
        captionOf={({ prompt }) => prompt || t('visualize.defaultLook')}
        onSelect={renderingId =>
          navigation.navigate('Visualize', { projectId, renderingId })
        }
      />
      <IllustrativeNote />
    </>
  );
}
