import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type {
  CoverChange,
  ProjectFields,
  ReviseProjectUseCase,
} from './ReviseProjectUseCase';

export class StartProjectUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly reviseProject: ReviseProjectUseCase,
  ) {}

  /** The caller chooses the id, so that a second try corrects the project and makes no second one. */
  async execute(
    projectId: string,
    fields: ProjectFields,
    cover: CoverChange,
  ): Promise<void> {
    await this.records.edit(ACCOUNT_SCOPE, editor => {
      const createdAt = new Date(editor.now).toISOString();
      editor.add(
        'project',
        { ...fields, status: 'draft', createdAt },
        projectId,
      );
    });
    await this.reviseProject.execute(projectId, fields, cover);
  }
}
