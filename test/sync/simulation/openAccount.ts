import { randomUUID } from 'node:crypto';
import type { AnyRecord } from '@aplomb/core';
import { MemoryFileStore } from '../../../dev/server/MemoryFileStore';
import { purgeProject } from '../../../server/src/features/purge/purgeProject';
import { pullRecords } from '../../../server/src/features/records/pullRecords';
import {
  preparePush,
  toPushReply,
} from '../../../server/src/features/records/pushRecords';
import type { Database } from '../../../server/src/shared/database/openDatabase';
import { users } from '../../../server/src/shared/database/schema';

function throughJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** A new account, served by the server's own code without the HTTP layer. */
export async function openAccount(db: Database) {
  const ownerId = randomUUID();
  await db.insert(users).values({
    id: ownerId,
    email: `${ownerId}@example.com`,
    passwordHash: '',
    displayName: 'Test user',
    role: 'individual',
  });
  const pushRecords = preparePush(db);
  const pull = (since?: string) => pullRecords(db, ownerId, since);

  async function push(records: AnyRecord[]) {
    return throughJson(
      toPushReply(await pushRecords(ownerId, throughJson(records))),
    );
  }

  async function purgeDeletedProjects() {
    const context = { db, fileStore: new MemoryFileStore() };
    for (const { type, id, updatedAt, deletedAt } of (await pull()).records) {
      if (type === 'project' && deletedAt) {
        await purgeProject(context, {
          ownerId,
          projectId: id,
          stamp: updatedAt,
        });
      }
    }
  }
  return { push, pull, purgeDeletedProjects };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
