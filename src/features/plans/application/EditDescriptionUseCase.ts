import type { WorkPackage } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';

/** The user's own text is up to date, and no description that is still on its way replaces it. */
export class EditDescriptionUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute({ id, projectId }: WorkPackage, description: string): Promise<void> {
    return this.records.edit(projectId, editor =>
      editor.change('workPackage', id, {
        description,
        state: description ? 'described' : 'approved',
        isDescriptionEdited: description !== '',
        writing: undefined,
        failure: undefined,
      }),
    );
  }
}
