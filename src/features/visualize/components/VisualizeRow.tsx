import { isBeingRendered } from '@aplomb/core';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, useAppNavigation, useOpenProject } from '../../../shared/ui';
import { useRenderings } from '../hooks/useRenderings';

/** The way into Visualize from the project's screen. */
export function VisualizeRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const projectId = useOpenProject().id;
  const renderings = useRenderings();
  const summary =
    renderings.length > 0
      ? t('visualize.versionCount', { count: renderings.length })
      : t('visualize.invitation');
  return (
    <IconRow
      icon={WandSparkles}
      title={t('visualize.title')}
      detail={
        renderings.some(isBeingRendered)
          ? t('visualize.status.rendering')
          : summary
      }
      onPress={() => navigation.navigate('Visualize', { projectId })}
    />
  );
}
