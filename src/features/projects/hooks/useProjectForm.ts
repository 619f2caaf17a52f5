import { projectSchema, type Formatter } from '@aplomb/core';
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
import type { ProjectFields } from '../application/StartProjectUseCase';

type TypedProject = Record<keyof ProjectFields, string>;

export interface ProjectForm extends CheckedForm<TypedProject, ProjectFields> {
  /** The fields that differ from what the form opened with. */
  changesIn(fields: ProjectFields): Partial<ProjectFields>;
}

function formSchema(format: Formatter): z.ZodType<ProjectFields, TypedProject> {
  const { name, city, surfaceM2 } = projectSchema.shape;
  return z.object({
    name,
    city: optionalTextField(city),
    surfaceM2: numberField(surfaceM2, format.unit('m2')).transform(
      shown => shown && format.convert.storedQuantity(shown, 'm2'),
    ),
  });
}

export function useProjectForm(project?: ProjectFields): ProjectForm {
  const format = useFormatter();
  const [schema] = useState(() => formSchema(format));
  const [opening] = useState<TypedProject>({
    name: project?.name ?? '',
    city: project?.city ?? '',
    surfaceM2: format.forInput(
      project?.surfaceM2 &&
        format.convert.shownQuantity(project.surfaceM2, 'm2'),
    ),
  });
  const form = useCheckedForm(schema, opening);
  return {
    ...form,
    changesIn: fields => changedFields(schema.parse(opening), fields),
  };
}
