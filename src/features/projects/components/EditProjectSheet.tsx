import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet } from '../../../shared/ui';
import type { ProjectFields } from '../application/StartProjectUseCase';
import { useProjectForm } from '../hooks/useProjectForm';
import { ProjectFormFields } from './ProjectFormFields';

interface Props {
  project: ProjectFields;
  onSave: (changes: Partial<ProjectFields>) => Promise<void>;
  onClose: () => void;
}

export function EditProjectSheet({
  project,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useProjectForm(project);
  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        label={t('common.save')}
        onPress={form.submitWith(fields => onSave(form.changesIn(fields)))}
      />
    </>
  );
  return (
    <Sheet
      title={t('projects.edit')}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <ProjectFormFields form={form} />
    </Sheet>
  );
}
