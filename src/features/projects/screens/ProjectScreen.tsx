import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  IconButton,
  IconRow,
  joinDetails,
  Screen,
  ScreenScroll,
  Sheet,
  useFormatter,
} from '../../../shared/ui';
import { AssistantRow } from '../../assistant';
import { CertificateRow } from '../../certificate';
import { OffersRow } from '../../offers';
import { PlansRow } from '../../plans';
import { SavedRenderings, VisualizeRow } from '../../visualize';
import { EditProjectSheet } from '../components/EditProjectSheet';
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
          onPress={() => view.openSheet('actions')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <ScreenScroll>
        <TotalCard
          total={view.total}
          lineCount={view.lineCount}
          shares={view.shares}
          onPress={view.openEstimate}
        />
        <AssistantRow />
        <CertificateRow />
        <VisualizeRow />
        <PlansRow />
        <OffersRow />
        <SavedRenderings />
      </ScreenScroll>
      {view.sheet === 'actions' && (
        <Sheet title={t('projects.actions')} onClose={view.closeSheet}>
          <IconRow
            icon={Pencil}
            title={t('projects.edit')}
            onPress={() => view.openSheet('edit')}
          />
          <IconRow
            icon={Trash}
            tone="destructive"
            title={t('projects.delete')}
            onPress={view.deleteProject}
          />
        </Sheet>
      )}
      {view.sheet === 'edit' && (
        <EditProjectSheet
          project={project}
          onSave={view.saveChanges}
          onClose={view.closeSheet}
        />
      )}
    </Screen>
  );
}
