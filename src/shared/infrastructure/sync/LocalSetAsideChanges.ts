import type { AnyRecord } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type Scope,
} from '../../application/ports/RecordRepository';
import type {
  SetAsideChange,
  SetAsideChanges,
} from '../../application/ports/Synchronizer';
import { isOnlyOnThisPhone } from '../records/Entry';
import type { EntryStore } from '../records/EntryStore';
import { applyRule } from './applyRule';
import { afterDiscard } from './mergeRules';

export class LocalSetAsideChanges implements SetAsideChanges {
  constructor(private readonly store: EntryStore) {}

  async list(): Promise<SetAsideChange[]> {
    const scopes = await this.affectedScopes();
    const read = await Promise.all(scopes.map(scope => this.store.read(scope)));
    return read
      .flatMap(entries => [...entries.values()])
      .flatMap(({ record, refusal }) => (refusal ? { record, refusal } : []));
  }

  async requeue(): Promise<void> {
    for (const scope of await this.affectedScopes()) {
      await this.store.update(scope, entries =>
        [...entries.values()]
          .filter(entry => entry.refusal)
          .map(entry => ({ ...entry, refusal: undefined })),
      );
    }
  }

  async discard(records: AnyRecord[]): Promise<void> {
    const projects = await this.store.read(ACCOUNT_SCOPE);
    for (const { id } of records) {
      const project = projects.get(id);
      if (project?.refusal && isOnlyOnThisPhone(project)) {
        await this.store.drop(id);
      }
    }
    await applyRule(this.store, records, local =>
      local?.refusal ? afterDiscard(local) : undefined,
    );
  }

  private async affectedScopes(): Promise<Scope[]> {
    return [...(await this.store.digests())]
      .filter(([, digest]) => digest.setAsideCount > 0)
      .map(([scope]) => scope);
  }
}
