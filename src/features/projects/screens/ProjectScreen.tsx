import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  IconButton,
  joinDetails,
  Screen,
  ScreenScroll,
  useFormatter,
} from '../../../shared/ui';
import { UploadProgress } from '../../../shared/ui/files';
import { AssistantRow } from '../../assistant';
import { CertificateRow } from '../../certificate';
import { OffersRow } from '../../offers';
import { PlansRow } from '../../plans';
import { SavedRenderings, VisualizeRow } from '../../visualize';
import { BudgetNotice } from '../components/BudgetNotice';
import { ProjectActionsSheet } from '../components/ProjectActionsSheet';
import { TotalCard } from '../components/TotalCard';
import { useProjectScreen } from '../hooks/useProjectScreen';

export function ProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const view = useProjectScreen();
  const { project } = view;
  const header = (
    <BackHeader
      title={project.name}
      subtitle={joinDetails(project.city, format.surface(project.surfaceM2))}
      action={
        <IconButton
          icon={Ellipsis}
          tone="default"
          label={t('projects.actions')}
          onPress={view.showActions}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScreenScroll>
        {project.coverPhotoKey ? (
          <UploadProgress
            fileKey={project.coverPhotoKey}
            subject={t('projects.cover.title')}
          />
        ) : null}
        <TotalCard
          project={project}
          total={view.total}
          lineCount={view.lineCount}
          shares={view.shares}
          onPress={view.openEstimate}
        />
        {project.budget ? (
          <BudgetNotice budget={project.budget} total={view.total} />
        ) : null}
        <AssistantRow />
        <CertificateRow />
        <VisualizeRow />
        <PlansRow />
        <OffersRow />
        <SavedRenderings />
      </ScreenScroll>
      {view.isShowingActions && (
        <ProjectActionsSheet onClose={view.hideActions} />
      )}
    </Screen>
  );
}
