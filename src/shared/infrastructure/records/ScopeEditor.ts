import {
  liveRecords,
  nextStamp,
  recordSchema,
  type AnyRecord,
  type RecordOf,
  type RecordType,
} from '@aplomb/core';
import { v4 as randomId } from 'uuid';
import { changedFields } from '../../application/changedFields';
import {
  ACCOUNT_SCOPE,
  type RecordEditor,
  type RecordFields,
  type Scope,
} from '../../application/ports/RecordRepository';
import { afterEdit, isVisible, type Entry } from './Entry';
import type { Entries } from './EntryStore';
import { parseChanges } from './parseChanges';
import type { Moment } from './ServerClock';

/** Collects one edit's writes, each checked, stamped and marked unsent. */
export class ScopeEditor implements RecordEditor {
  private readonly entries: Map<string, Entry>;
  private readonly written = new Map<string, Entry>();

  constructor(
    private readonly scope: Scope,
    entries: Entries,
    private readonly moment: Moment,
  ) {
    this.entries = new Map(entries);
  }

  get now(): number {
    return this.moment.serverTime;
  }

  get writtenEntries(): Entry[] {
    return [...this.written.values()];
  }

  list<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return liveRecords(visibleRecords(this.entries), type);
  }

  find<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordOf<Type> | undefined {
    return findVisible(this.entries, type, id);
  }

  add<Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type>,
    id: string = randomId(),
  ): RecordOf<Type> {
    const existing = this.find(type, id);
    if (existing) {
      return existing;
    }
    const parent =
      this.scope === ACCOUNT_SCOPE ? {} : { projectId: this.scope };
    const updatedAt = nextStamp(this.now);
    return this.write(
      recordSchema.parse({ ...fields, ...parent, type, id, updatedAt }),
    ) as RecordOf<Type>;
  }

  change<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordFields<Type>>,
  ): void {
    const record = this.find(type, id);
    if (!record) {
      return;
    }
    const changed = changedFields<object>(record, changes);
    if (Object.keys(changed).length > 0) {
      this.write({ ...record, ...parseChanges(type, changed), id });
    }
  }

  remove(id: string): void {
    const record = this.entries.get(id)?.record;
    if (record && !record.deletedAt) {
      this.write({
        ...record,
        deletedAt: new Date(this.now).toISOString(),
      });
    }
  }

  restore(id: string): void {
    const record = this.entries.get(id)?.record;
    if (record?.deletedAt) {
      this.write({ ...record, deletedAt: undefined });
    }
  }

  private write(unstamped: AnyRecord): AnyRecord {
    const { id } = unstamped;
    const previous = this.entries.get(id);
    const updatedAt = nextStamp(this.now, previous?.record.updatedAt);
    const record = { ...unstamped, updatedAt };
    const entry = afterEdit(previous, record, this.moment.deviceTime);
    this.entries.set(id, entry);
    this.written.set(id, entry);
    return record;
  }
}

export function visibleRecords(entries: Entries): AnyRecord[] {
  return [...entries.values()].filter(isVisible).map(entry => entry.record);
}

export function findVisible<Type extends RecordType>(
  entries: Entries,
  type: Type,
  id: string,
): RecordOf<Type> | undefined {
  const entry = entries.get(id);
  return entry && isVisible(entry)
    ? liveRecords([entry.record], type)[0]
    : undefined;
}
