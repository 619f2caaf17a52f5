import {
  liveRecords,
  nextStamp,
  supersedes,
  UNDO_WINDOW_MS,
  type Project,
} from '@aplomb/core';
import type { ProjectBin } from '../../application/ports/ProjectBin';
import { ACCOUNT_SCOPE } from '../../application/ports/RecordRepository';
import { afterEdit, type Entry } from './Entry';
import type { EntryStore } from './EntryStore';
import type { ServerClock } from './ServerClock';

/** The deletion dates from when the user made it, so it gives way to a later edit that was pulled since. */
function afterUndoWindow({ binned, ...entry }: Entry): Entry {
  if (!binned) {
    return entry;
  }
  const { stamp, deviceTime, hasRival } = binned;
  const deleted = { ...entry.record, updatedAt: stamp, deletedAt: stamp };
  if (!supersedes(deleted, entry.record)) {
    return entry;
  }
  const edited = afterEdit(entry, deleted, deviceTime);
  // If the stamp proves to be in the future, restamping must not lift it above the rival's.
  return hasRival ? { ...edited, replacedStamps: [] } : edited;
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
    for (const [id, { binned }] of await this.store.read(ACCOUNT_SCOPE)) {
      if (binned) {
        this.countDown(id, binned.deviceTime);
      }
    }
  }

  stop(): void {
    this.timers.forEach(timer => clearTimeout(timer));
  }

  async put(projectId: string): Promise<void> {
    const { deviceTime, serverTime } = await this.clock.now();
    await this.rewrite(projectId, entry => {
      const stamp = nextStamp(serverTime, entry.record.updatedAt);
      return { ...entry, binned: { deviceTime, stamp } };
    });
    this.countDown(projectId, deviceTime);
  }

  undo(projectId: string): Promise<void> {
    clearTimeout(this.timers.get(projectId));
    return this.rewrite(projectId, entry => ({ ...entry, binned: undefined }));
  }

  async list(): Promise<Project[]> {
    const entries = [...(await this.store.read(ACCOUNT_SCOPE)).values()];
    return liveRecords(
      entries.filter(entry => entry.binned).map(entry => entry.record),
      'project',
    );
  }

  async empty(): Promise<void> {
    this.stop();
    await this.store.update(ACCOUNT_SCOPE, entries =>
      [...entries.values()].filter(entry => entry.binned).map(afterUndoWindow),
    );
  }

  private rewrite(
    projectId: string,
    change: (entry: Entry) => Entry,
  ): Promise<void> {
    return this.store.update(ACCOUNT_SCOPE, entries => {
      const entry = entries.get(projectId);
      return entry ? [change(entry)] : [];
    });
  }

  private countDown(projectId: string, binnedAt: number): void {
    // Never below zero, in case the device's clock was set back.
    const elapsed = Math.max(this.clock.deviceTime() - binnedAt, 0);
    clearTimeout(this.timers.get(projectId));
    this.timers.set(
      projectId,
      setTimeout(
        () => this.rewrite(projectId, afterUndoWindow).catch(this.onError),
        Math.max(UNDO_WINDOW_MS - elapsed, 0),
      ),
    );
  }
}
