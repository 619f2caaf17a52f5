import { workPackageSchema, type WorkPackage } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FormField,
  FormSheet,
  useCheckedForm,
  useService,
} from '../../../../shared/ui';
import { EditDescriptionUseCase } from '../../application/EditDescriptionUseCase';

const descriptionFormSchema = z.object({
  description: workPackageSchema.shape.description.unwrap().trim(),
});

export function DescriptionSheet({
  workPackage,
  onClose,
}: {
  workPackage: WorkPackage;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const editDescription = useService(EditDescriptionUseCase);
  const form = useCheckedForm(descriptionFormSchema, {
    description: workPackage.description,
  });
  const save = form.submitWith(async ({ description }) => {
    if (form.isDirty) {
      await editDescription.execute(workPackage, description);
    }
    onClose();
  });
  return (
    <FormSheet
      title={workPackage.name}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="description"
        label={t('plans.package.description')}
        hint={t('plans.package.formatting')}
        multiline
        textAlignVertical="top"
        className="min-h-72"
      />
    </FormSheet>
  );
}
