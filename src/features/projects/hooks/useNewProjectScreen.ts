import { useEffect, useState } from 'react';
import { v4 as randomId } from 'uuid';
import {
  useAppNavigation,
  useService,
  useSignedInUser,
} from '../../../shared/ui';
import { StartProjectUseCase } from '../application/StartProjectUseCase';
import { MODES, SUGGESTED_MODES, type Mode } from '../domain/modes';
import { useProjectForm, type ProjectForm } from './useProjectForm';

interface NewProjectViewModel {
  form: ProjectForm;
  hasUnsavedInput: boolean;
  /** Those suggested for the user's role come first. */
  modes: { mode: Mode; isSuggested: boolean; start: () => void }[];
}

export function useNewProjectScreen(): NewProjectViewModel {
  const navigation = useAppNavigation();
  const startProject = useService(StartProjectUseCase);
  const suggested = SUGGESTED_MODES[useSignedInUser().role];
  const form = useProjectForm();
  const [projectId] = useState(() => randomId());
  const [startedMode, setStartedMode] = useState<Mode>();

  // Leaves after the render that lifts the guard on unsaved input.
  useEffect(() => {
    if (startedMode) {
      const params = { projectId };
      navigation.reset({
        index: 2,
        routes: [
          { name: 'Tabs' },
          { name: 'Project', params },
          { name: startedMode, params },
        ],
      });
    }
  }, [navigation, projectId, startedMode]);

  return {
    form,
    hasUnsavedInput: form.isDirty && !startedMode,
    modes: [...new Set([...suggested, ...MODES])].map(mode => ({
      mode,
      isSuggested: suggested.includes(mode),
      start: form.submitWith(async fields => {
        await startProject.execute(projectId, fields, form.cover);
        setStartedMode(mode);
      }),
    })),
  };
}
