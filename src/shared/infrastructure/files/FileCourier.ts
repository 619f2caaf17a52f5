import { Semaphore } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode, type AppErrorCode } from '../../application/AppError';
import type { RecordRepository } from '../../application/ports/RecordRepository';
import type { Synchronizer } from '../../application/ports/Synchronizer';
import type { UploadState } from '../../application/ports/UserFiles';
import { SingleFlight } from '../../application/SingleFlight';
import type { FileErrand, FileOutbox } from './FileOutbox';
import type { FilesApi } from './FilesApi';
import { isFileInUse } from './isFileInUse';
import { localName } from './localNames';

/** Android runs five calls to a host at once, and sync must not wait behind uploads. */
const ERRANDS_AT_ONCE = 2;
const RETRY_MS = 30_000;
const PASSING_FAILURES: AppErrorCode[] = [
  'unreachable',
  'internal_error',
  'rate_limited',
  'timeout',
];

/** Runs the outbox's errands. One leaves the outbox only when the server has answered it. */
export class FileCourier {
  readonly uploads = createStore<Record<string, UploadState | undefined>>(
    () => ({}),
  );
  private readonly turns = new Semaphore(ERRANDS_AT_ONCE);
  private readonly running = new SingleFlight<void>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    private readonly outbox: FileOutbox,
    private readonly remote: FilesApi,
    private readonly records: RecordRepository,
    private readonly synchronizer: Synchronizer,
  ) {}

  async add(errand: FileErrand): Promise<void> {
    await this.outbox.put(errand);
    void this.runQuietly(errand);
  }

  /** Joins the key's errand if it is under way, and starts it otherwise. */
  run({ key, action }: FileErrand): Promise<void> {
    return this.running.run(key, () => {
      this.show(key, action === 'upload' ? { progress: 0 } : undefined);
      return this.turns.runExclusive(() => this.finish(key));
    });
  }

  async runAll(): Promise<void> {
    const errands = await this.outbox.list();
    await Promise.all(errands.map(errand => this.runQuietly(errand)));
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private runQuietly(errand: FileErrand): Promise<void> {
    // The errand stays in the outbox, and `uploads` shows why.
    return this.run(errand).catch(() => {});
  }

  private async finish(key: string): Promise<void> {
    // A loop, because a file can be discarded while it is being sent.
    let errand = await this.outbox.find(key);
    while (errand) {
      await this.attempt(errand);
      errand = await this.outbox.find(key);
    }
    this.show(key, undefined);
  }

  private async attempt(errand: FileErrand): Promise<void> {
    try {
      // An upload needs its project on the server, and a removal the other phones' latest records.
      await this.synchronizer.syncNow();
      await this.callServer(errand);
      await this.outbox.drop(
        ({ key, action }) => key === errand.key && action === errand.action,
      );
    } catch (error) {
      if (errand.action === 'upload') {
        this.show(errand.key, { progress: 0, error });
      }
      if (PASSING_FAILURES.some(code => hasErrorCode(error, code))) {
        this.retryLater();
      }
      throw error;
    }
  }

  private async callServer(errand: FileErrand): Promise<void> {
    const { projectId, key } = errand;
    if (errand.action === 'upload') {
      await this.remote.upload(
        localName(projectId, key),
        { projectId, key, kind: errand.kind },
        progress => this.show(key, { progress }),
      );
    } else if (!(await isFileInUse(this.records, projectId, key))) {
      await this.remote.remove(key);
    }
  }

  private retryLater(): void {
    clearTimeout(this.retryTimer);
    if (!this.isStopped) {
      this.retryTimer = setTimeout(() => this.runAll(), RETRY_MS);
    }
  }

  private show(key: string, state: UploadState | undefined): void {
    this.uploads.setState({ [key]: state });
  }
}
