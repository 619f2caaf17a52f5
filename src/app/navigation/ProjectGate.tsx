import { useQuery } from '@tanstack/react-query';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_SCOPE } from '../../shared/application/ports/RecordRepository';
import { RECORDS } from '../../shared/application/tokens';
import {
  BackHeader,
  Button,
  cacheKeys,
  EmptyState,
  LoadingState,
  Screen,
  ScreenScroll,
  useAppNavigation,
  useScopeRecords,
  useService,
} from '../../shared/ui';
import {
  OpenProjectContext,
  ProjectRecordsContext,
} from '../../shared/ui/hooks/useOpenProject';

function ProjectGone(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon={FolderX}
          title={t('common.projectGone.title')}
          message={t('common.projectGone.message')}
        >
          <Button
            label={t('common.projectGone.action')}
            onPress={navigation.popToTop}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

/** Loads a project for the screen inside, so that no screen has its own loading, failed or deleted state. */
export function ProjectGate({
  projectId,
  children,
}: PropsWithChildren<{ projectId: string }>): ReactElement {
  const repository = useService(RECORDS);
  const records = useScopeRecords(projectId);
  const project = useQuery({
    queryKey: cacheKeys.record(ACCOUNT_SCOPE, projectId),
    queryFn: async () =>
      (await repository.find(ACCOUNT_SCOPE, 'project', projectId)) ?? null,
  });

  if (project.data === null) {
    return <ProjectGone />;
  }
  if (!project.data || !records.data) {
    return (
      <Screen header={<BackHeader title={project.data?.name ?? ''} />}>
        <LoadingState query={project.data ? records : project} />
      </Screen>
    );
  }
  return (
    <OpenProjectContext value={project.data}>
      <ProjectRecordsContext value={records.data}>
        {children}
      </ProjectRecordsContext>
    </OpenProjectContext>
  );
}
