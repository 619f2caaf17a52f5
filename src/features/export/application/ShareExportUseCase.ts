import {
  EXPORT_MIME_TYPES,
  hasPictures,
  type ExportRequest,
} from '@aplomb/core';
import { AppError } from '../../../shared/application/AppError';
import type { FinishEstimateUseCase } from '../../../shared/application/FinishEstimateUseCase';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import type { ExportGateway } from './ExportGateway';

export const EXPORT_STEPS = ['sending', 'building', 'sharing'] as const;
export type ExportStep = (typeof EXPORT_STEPS)[number];

interface Watcher {
  onStep: (step: ExportStep) => void;
  /** Fires when the user leaves, so that no share sheet opens over what they do next. */
  signal: AbortSignal;
}

/** Has the server build a file from what is on the screen, and opens the share sheet with it. */
export class ShareExportUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly synchronizer: Synchronizer,
    private readonly gateway: ExportGateway,
    private readonly files: UserFiles,
    private readonly finishEstimate: FinishEstimateUseCase,
  ) {}

  async execute(
    request: ExportRequest,
    { onStep, signal }: Watcher,
  ): Promise<void> {
    const { projectId, format, document } = request;
    onStep('sending');
    await this.sendEdits(projectId);
    if (hasPictures(request)) {
      await this.sendCover(projectId);
    }

    onStep('building');
    const { key, fileName } = await this.gateway.build(request);
    if (signal.aborted) {
      return;
    }

    onStep('sharing');
    await this.files.share(projectId, key, {
      fileName,
      mimeType: EXPORT_MIME_TYPES[format],
    });
    if (document === 'estimate') {
      await this.finishEstimate.execute(projectId);
    }
  }

  private async sendEdits(projectId: string): Promise<void> {
    await this.synchronizer.syncNow();
    const digests = await this.records.digests();
    if (digests.get(projectId)?.setAsideCount) {
      // The server lacks those changes, so its file would differ from the screen.
      throw new AppError('changes_set_aside');
    }
  }

  private async sendCover(projectId: string): Promise<void> {
    const project = await this.records.find(
      ACCOUNT_SCOPE,
      'project',
      projectId,
    );
    if (project?.coverPhotoKey) {
      // A failed upload shows on the project with its own Retry, and the PDF goes without the photo.
      await this.files.ensureUploaded(project.coverPhotoKey).catch(() => {});
    }
  }
}
