import { projectSchema, type Formatter, type Project } from '@aplomb/core';
import { useState } from 'react';
import { z } from 'zod';
import { changedFields } from '../../../shared/application/changedFields';
import {
  numberField,
  optionalTextField,
  useCheckedForm,
  useFormatter,
  type CheckedForm,
} from '../../../shared/ui';
import type {
  CoverChange,
  ProjectFields,
} from '../application/ReviseProjectUseCase';

type TypedProject = Record<keyof ProjectFields, string>;

export interface ProjectForm extends CheckedForm<TypedProject, ProjectFields> {
  project?: Project;
  cover: CoverChange;
  setCover(cover: CoverChange): void;
  /** The fields that differ from what the form opened with. */
  changesIn(fields: ProjectFields): Partial<ProjectFields>;
}

function formSchema(format: Formatter): z.ZodType<ProjectFields, TypedProject> {
  const { name, city, surfaceM2, budget } = projectSchema.shape;
  return z.object({
    name,
    city: optionalTextField(city),
    surfaceM2: numberField(surfaceM2, format.unit('m2')).transform(
      shown => shown && format.convert.storedQuantity(shown, 'm2'),
    ),
    budget: numberField(budget),
  });
}

export function useProjectForm(project?: Project): ProjectForm {
  const format = useFormatter();
  const [schema] = useState(() => formSchema(format));
  const [opening] = useState<TypedProject>({
    name: project?.name ?? '',
    city: project?.city ?? '',
    surfaceM2: format.forInput(
      project?.surfaceM2 &&
        format.convert.shownQuantity(project.surfaceM2, 'm2'),
    ),
    budget: format.forInput(project?.budget),
  });
  const form = useCheckedForm(schema, opening);
  const [cover, setCover] = useState<CoverChange>('unchanged');
  return {
    ...form,
    project,
    cover,
    setCover,
    isDirty: form.isDirty || cover !== 'unchanged',
    changesIn: fields => changedFields(schema.parse(opening), fields),
  };
}
