import type { KeyValueStorage } from '../../../shared/application/ports/KeyValueStorage';
import type { ProjectBin } from '../../../shared/application/ports/ProjectBin';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { EntryStore } from '../../../shared/infrastructure/records/EntryStore';
import type { LocalAccountData } from '../application/LocalAccountData';

export class StoredAccountData implements LocalAccountData {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly entries: EntryStore,
    private readonly files: UserFiles,
    private readonly bin: ProjectBin,
    private readonly synchronizer: Synchronizer,
    private readonly api: ApiClient,
  ) {}

  async sendAndCountUnsent(): Promise<number> {
    await this.bin.empty();
    // What fails to go shows in the count.
    await Promise.allSettled([
      this.synchronizer.syncNow(),
      this.files.sendWaiting(),
    ]);
    const digests = [...(await this.entries.digests()).values()];
    return digests.reduce(
      (count, digest) => count + digest.unsentCount + digest.setAsideCount,
      await this.files.unsentCount(),
    );
  }

  async erase(): Promise<void> {
    this.api.close();
    await this.files.eraseAll();
    await this.entries.close();
    await this.storage.clear();
  }
}
