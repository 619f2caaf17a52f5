import type { Language, Rendering } from '@aplomb/core';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import type { RenderGateway } from './RenderGateway';

/** Puts a new or failed version in the server's queue. Its progress then comes back through sync. */
export class SendVersionUseCase {
  constructor(
    private readonly files: UserFiles,
    private readonly synchronizer: Synchronizer,
    private readonly renderer: RenderGateway,
  ) {}

  async execute(
    { id, sourcePhotoKey, prompt, parentId }: Rendering,
    language: Language,
  ): Promise<void> {
    await this.files.ensureUploaded(sourcePhotoKey);
    await this.synchronizer.syncNow();
    await this.renderer.queue({
      id,
      photoKey: sourcePhotoKey,
      prompt,
      parentId,
      language,
    });
    await this.synchronizer.syncNow();
  }
}
