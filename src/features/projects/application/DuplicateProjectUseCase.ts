import type { AnyRecord, Project } from '@aplomb/core';
import { v4 as randomId } from 'uuid';
import { hasErrorCode } from '../../../shared/application/AppError';
import { fileKeysOf, withFileKeys } from '../../../shared/application/fileKeys';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';
import { SingleFlight } from '../../../shared/application/SingleFlight';
import { isCopied, withNewIds } from '../domain/projectCopy';

export class DuplicateProjectUseCase {
  private readonly copies = new SingleFlight<string>();

  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  /** Gives the id of a copy that shares nothing with the original. A second tap makes no second one. */
  execute(original: Project, name: string): Promise<string> {
    return this.copies.run(original.id, () => this.duplicate(original, name));
  }

  private async duplicate(original: Project, name: string): Promise<string> {
    const children = (await this.records.listAll(original.id)).filter(isCopied);
    // First, since this alone can fail for want of a connection.
    const keys = await this.fetchFiles(original.id, [original, ...children]);
    const copyId = await this.addEmptyCopy(original, name);
    try {
      const newKeys = new Map<string, string>();
      for (const key of keys) {
        newKeys.set(key, await this.files.copy(original.id, key, copyId));
      }
      await this.fill(copyId, original, children, newKeys);
      return copyId;
    } catch (error) {
      await this.records.edit(ACCOUNT_SCOPE, editor => editor.remove(copyId));
      throw error;
    }
  }

  /** Gives the keys of the files that exist. One that another phone never sent is as missing in the copy. */
  private async fetchFiles(
    projectId: string,
    records: AnyRecord[],
  ): Promise<Set<string>> {
    const keys = new Set(records.flatMap(fileKeysOf));
    for (const key of keys) {
      await this.files.localUri(projectId, key).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        keys.delete(key);
      });
    }
    return keys;
  }

  private addEmptyCopy(original: Project, name: string): Promise<string> {
    return this.records.edit(ACCOUNT_SCOPE, editor => {
      const createdAt = new Date(editor.now).toISOString();
      const fields = { ...original, name, createdAt, coverPhotoKey: undefined };
      return editor.add('project', fields).id;
    });
  }

  private async fill(
    copyId: string,
    original: Project,
    children: AnyRecord[],
    newKeys: Map<string, string>,
  ): Promise<void> {
    const keyInCopy = (key: string): string => newKeys.get(key) ?? randomId();
    const copies = withNewIds(
      children.map(child => withFileKeys(child, keyInCopy)),
    );
    await this.records.edit(copyId, editor =>
      copies.forEach(copy => editor.add(copy.type, copy, copy.id)),
    );
    const { coverPhotoKey } = withFileKeys(original, keyInCopy);
    await this.records.edit(ACCOUNT_SCOPE, editor =>
      editor.change('project', copyId, { coverPhotoKey }),
    );
  }
}
