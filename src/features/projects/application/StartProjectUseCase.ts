import type { Project } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';

export type ProjectFields = Pick<Project, 'name' | 'city' | 'surfaceM2'>;

export class StartProjectUseCase {
  constructor(private readonly records: RecordRepository) {}

  /** The caller chooses the id, so that a second tap makes no second project. */
  async execute(projectId: string, fields: ProjectFields): Promise<void> {
    await this.records.edit(ACCOUNT_SCOPE, editor => {
      const createdAt = new Date(editor.now).toISOString();
      editor.add(
        'project',
        { ...fields, status: 'draft', createdAt },
        projectId,
      );
    });
  }
}
