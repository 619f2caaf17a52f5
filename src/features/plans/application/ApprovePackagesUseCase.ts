import type { WorkPackage } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';

/** Approving a package queues its description. Retry and Rewrite approve it again. */
export class ApprovePackagesUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(projectId: string, packages: WorkPackage[]): Promise<void> {
    return this.records.edit(projectId, editor => {
      for (const { id, state } of packages) {
        editor.change('workPackage', id, {
          ...(state === 'proposed' && { state: 'approved' }),
          writing: 'waiting',
          failure: undefined,
        });
      }
    });
  }
}
