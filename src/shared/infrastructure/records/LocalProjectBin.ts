import { liveRecords, UNDO_WINDOW_MS, type Project } from '@aplomb/core';
import type { ProjectBin } from '../../application/ports/ProjectBin';
import { ACCOUNT_SCOPE } from '../../application/ports/RecordRepository';
import type { Entry } from './Entry';
import type { Entries, EntryStore } from './EntryStore';
import { ScopeEditor } from './ScopeEditor';
import type { ServerClock } from './ServerClock';

type BinnedEntry = Entry & { binnedUntil: number };

function binned(entries: Entries): BinnedEntry[] {
  return [...entries.values()].filter(
    (entry): entry is BinnedEntry => entry.binnedUntil !== undefined,
  );
}

/** A project in the bin is only marked, so Undo restores it unchanged and the server never hears of it. */
export class LocalProjectBin implements ProjectBin {
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly store: EntryStore,
    private readonly clock: ServerClock,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Takes up the countdowns that a restart interrupted. */
  async start(): Promise<void> {
    for (const { record, binnedUntil } of binned(
      await this.store.read(ACCOUNT_SCOPE),
    )) {
      this.countDown(record.id, binnedUntil);
    }
  }

  stop(): void {
    this.timers.forEach(timer => clearTimeout(timer));
  }

  async put(projectId: string): Promise<void> {
    const binnedUntil = this.clock.deviceTime() + UNDO_WINDOW_MS;
    await this.mark(projectId, binnedUntil);
    this.countDown(projectId, binnedUntil);
  }

  undo(projectId: string): Promise<void> {
    return this.mark(projectId, undefined);
  }

  async list(): Promise<Project[]> {
    const entries = binned(await this.store.read(ACCOUNT_SCOPE));
    return liveRecords(
      entries.map(entry => entry.record),
      'project',
    );
  }

  async empty(): Promise<void> {
    for (const project of await this.list()) {
      await this.deleteForGood(project.id);
    }
  }

  private mark(
    projectId: string,
    binnedUntil: number | undefined,
  ): Promise<void> {
    return this.store.update(ACCOUNT_SCOPE, entries => {
      const entry = entries.get(projectId);
      return entry ? [{ ...entry, binnedUntil }] : [];
    });
  }

  private countDown(projectId: string, binnedUntil: number): void {
    // Capped, in case the device's clock was set back.
    const delay = Math.min(
      Math.max(binnedUntil - this.clock.deviceTime(), 0),
      UNDO_WINDOW_MS,
    );
    clearTimeout(this.timers.get(projectId));
    this.timers.set(
      projectId,
      setTimeout(
        () => this.deleteForGood(projectId).catch(this.onError),
        delay,
      ),
    );
  }

  private async deleteForGood(projectId: string): Promise<void> {
    const offset = await this.clock.offset();
    await this.store.update(ACCOUNT_SCOPE, entries => {
      const binnedUntil = entries.get(projectId)?.binnedUntil;
      if (binnedUntil === undefined) {
        return [];
      }
      // Dated when the user deleted it, which may be long ago if the app was closed since.
      const editor = new ScopeEditor(
        ACCOUNT_SCOPE,
        entries,
        binnedUntil - UNDO_WINDOW_MS + offset,
      );
      editor.remove(projectId);
      return editor.writtenEntries;
    });
  }
}
