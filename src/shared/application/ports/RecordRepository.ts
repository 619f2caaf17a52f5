import type { AnyRecord, RecordOf, RecordType } from '@aplomb/core';

/** Records are read and written one scope at a time. A scope is a project's id, or `ACCOUNT_SCOPE`. */
export type Scope = string;

/** Holds the projects themselves, and the user's own prices. */
export const ACCOUNT_SCOPE: Scope = 'account';

export type RecordFields<Type extends RecordType> = Omit<
  RecordOf<Type>,
  'type' | 'id' | 'projectId' | 'updatedAt' | 'deletedAt'
>;

/** One scope's records while they are being edited. Reads see earlier writes, and skip deleted records. */
export interface RecordEditor {
  /** The server's time, as well as the phone knows it. */
  readonly now: number;
  list<Type extends RecordType>(type: Type): RecordOf<Type>[];
  find<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordOf<Type> | undefined;
  /** With an id that is already there, it adds nothing and returns that record. */
  add<Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type>,
    id?: string,
  ): RecordOf<Type>;
  /** Writes only the given fields, and nothing if they are unchanged or the record is gone. */
  change<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordFields<Type>>,
  ): void;
  remove(id: string): void;
  restore(id: string): void;
}

/** What a list of projects needs, cached so that it reads none of their lines. */
export interface ScopeDigest {
  total: number;
  lineCount: number;
  /** The stamp of the scope's newest record. */
  updatedAt: string;
  unsentCount: number;
  setAsideCount: number;
}

/** The phone's copy of the user's records. */
export interface RecordRepository {
  /** Every record of the scope that is not deleted. */
  listAll(scope: Scope): Promise<AnyRecord[]>;
  list<Type extends RecordType>(
    scope: Scope,
    type: Type,
  ): Promise<RecordOf<Type>[]>;
  find<Type extends RecordType>(
    scope: Scope,
    type: Type,
    id: string,
  ): Promise<RecordOf<Type> | undefined>;
  /** Edits run one at a time. Nothing is stored if `work` throws. */
  edit<Result>(
    scope: Scope,
    work: (editor: RecordEditor) => Result,
  ): Promise<Result>;
  digests(): Promise<ReadonlyMap<Scope, ScopeDigest>>;
}
