import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, useAppNavigation, useOpenProject } from '../../../shared/ui';
import { usePlansSummary } from '../hooks/usePlansSummary';
import { useWriting } from '../hooks/useWriting';

/** The way into the plans from the project's screen. An interrupted run of descriptions resumes from here. */
export function PlansRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const summary = usePlansSummary() || t('plans.invitation');
  const { currentId } = useWriting();
  return (
    <IconRow
      icon={DraftingCompass}
      title={t('plans.title')}
      detail={currentId ? t('plans.descriptions.underWay') : summary}
      onPress={() => navigation.navigate('Plans', { projectId: project.id })}
    />
  );
}
