import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  FormSheet,
  IconRow,
  Sheet,
  Spinner,
} from '../../../shared/ui';
import { useProjectActions } from '../hooks/useProjectActions';
import { ProjectFormFields } from './ProjectFormFields';

export function ProjectActionsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { form, ...actions } = useProjectActions(onClose);
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <FormSheet
        title={t('projects.edit')}
        form={form}
        onSave={actions.save}
        onClose={onClose}
      >
        <ProjectFormFields form={form} />
      </FormSheet>
    );
  }
  return (
    <Sheet title={t('projects.actions')} onClose={onClose}>
      <ErrorNotice error={actions.duplicateError} onRetry={actions.duplicate} />
      <IconRow
        icon={Pencil}
        title={t('projects.edit')}
        isDisabled={actions.isDuplicating}
        onPress={() => setIsEditing(true)}
      />
      <IconRow
        icon={Copy}
        title={t('projects.duplicate')}
        isDisabled={actions.isDuplicating}
        trailing={actions.isDuplicating ? <Spinner /> : undefined}
        onPress={actions.duplicate}
      />
      <IconRow
        icon={Trash}
        tone="destructive"
        title={t('projects.delete')}
        isDisabled={actions.isDuplicating}
        onPress={actions.deleteProject}
      />
    </Sheet>
  );
}
