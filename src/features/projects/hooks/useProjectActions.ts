import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PROJECT_BIN } from '../../../shared/application/tokens';
import {
  SHOWN_INLINE,
  useAppNavigation,
  useOpenProject,
  useService,
  useToast,
} from '../../../shared/ui';
import { DuplicateProjectUseCase } from '../application/DuplicateProjectUseCase';
import { ReviseProjectUseCase } from '../application/ReviseProjectUseCase';
import { nameOfCopy } from '../domain/projectCopy';
import { useProjectForm, type ProjectForm } from './useProjectForm';

interface ProjectActions {
  form: ProjectForm;
  save: () => void;
  duplicate: () => void;
  isDuplicating: boolean;
  duplicateError: unknown;
  deleteProject: () => void;
}

export function useProjectActions(onDone: () => void): ProjectActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const reviseProject = useService(ReviseProjectUseCase);
  const duplicateProject = useService(DuplicateProjectUseCase);
  const bin = useService(PROJECT_BIN);
  const project = useOpenProject();
  const form = useProjectForm(project);

  const deletion = useMutation({ mutationFn: () => bin.put(project.id) });
  const duplication = useMutation({
    mutationFn: (name: string) => duplicateProject.execute(project, name),
    onSuccess: () => showToast({ message: t('projects.duplicated') }),
    meta: SHOWN_INLINE,
  });

  function openCopy(projectId: string): void {
    onDone();
    navigation.replace('Project', { projectId });
  }

  return {
    form,
    save: form.submitWith(async fields => {
      const changes = form.changesIn(fields);
      await reviseProject.execute(project.id, changes, form.cover);
      onDone();
    }),
    duplicate: () =>
      duplication.mutate(nameOfCopy(project.name, t('projects.copySuffix')), {
        onSuccess: openCopy,
      }),
    isDuplicating: duplication.isPending,
    duplicateError: duplication.error,
    deleteProject: () => {
      onDone();
      navigation.popToTop();
      deletion.mutate();
    },
  };
}
