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
import { isVisible, type Entry } from './Entry';
import type { Entries } from './EntryStore';

/** Collects one edit's writes, each checked, stamped and marked unsent. */
export class ScopeEditor implements RecordEditor {
  private readonly entries: Map<string, Entry>;
  private readonly written = new Map<string, Entry>();

  constructor(
    private readonly scope: Scope,
    entries: Entries,
    readonly now: number,
  ) {
    this.entries = new Map(entries);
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
    const parent =
      this.scope === ACCOUNT_SCOPE ? {} : { projectId: this.scope };
    return (
      this.find(type, id) ??
      (this.write(id, { ...fields, ...parent, type }) as RecordOf<Type>)
    );
  }

  change<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordFields<Type>>,
  ): void {
    const record = this.find(type, id);
    if (
      record &&
      Object.keys(changedFields<object>(record, changes)).length > 0
    ) {
      this.write(id, { ...record, ...changes });
    }
  }

  remove(id: string): void {
    const record = this.entries.get(id)?.record;
    if (record && !record.deletedAt) {
      this.write(id, {
        ...record,
        deletedAt: new Date(this.now).toISOString(),
      });
    }
  }

  restore(id: string): void {
    const record = this.entries.get(id)?.record;
    if (record?.deletedAt) {
      this.write(id, { ...record, deletedAt: undefined });
    }
  }

  private write(id: string, fields: object): AnyRecord {
    const previous = this.entries.get(id);
    const updatedAt = nextStamp(this.now, previous?.record.updatedAt);
    const record = recordSchema.parse({ ...fields, id, updatedAt });
    const entry = {
      record,
      isUnsent: true,
      acceptedStamp: previous?.acceptedStamp,
    };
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
