import {
  inOrder,
  type PlanFile,
  type PlansReply,
  type PlansRequest,
} from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import { mergeStructure } from './mergeStructure';
import type { PlansGateway } from './PlansGateway';

export class ReadPlansUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly synchronizer: Synchronizer,
    private readonly files: UserFiles,
    private readonly plans: PlansGateway,
  ) {}

  async execute(request: Omit<PlansRequest, 'fileKeys'>): Promise<PlansReply> {
    const { projectId, note } = request;
    const fileKeys = inOrder(
      await this.records.list(projectId, 'planFile'),
    ).map(file => file.fileKey);
    await Promise.all(fileKeys.map(key => this.files.ensureUploaded(key)));
    await this.synchronizer.syncNow();
    await this.markFiles(
      projectId,
      fileKeys.map(fileKey => ({
        fileKey,
        status: 'analysing',
        failure: undefined,
      })),
    );
    try {
      const reply = await this.plans.propose({ ...request, fileKeys });
      await this.records.edit(projectId, editor =>
        mergeStructure(editor, reply.zones, note || undefined),
      );
      await this.markFiles(
        projectId,
        reply.files.map(file => ({
          ...file,
          status: file.failure ? 'failed' : 'done',
        })),
      );
      return reply;
    } catch (error) {
      await this.markFiles(
        projectId,
        fileKeys.map(fileKey => ({ fileKey, status: 'failed' })),
      );
      throw error;
    }
  }

  private markFiles(
    projectId: string,
    marks: Partial<PlanFile>[],
  ): Promise<void> {
    return this.records.edit(projectId, editor => {
      for (const { id, fileKey } of editor.list('planFile')) {
        editor.change(
          'planFile',
          id,
          marks.find(mark => mark.fileKey === fileKey) ?? {},
        );
      }
    });
  }
}
