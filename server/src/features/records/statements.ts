import { parentProjectId, type SyncedRecord } from '@aplomb/core';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { records, users } from '../../shared/database/schema';
import { existingOwner } from './existingOwner';

// The statements of a push. They are prepared, since building and planning one costs more than running it.

const OWNER_ID = sql.placeholder('ownerId');
const IDS = sql`${sql.placeholder('ids')}::uuid[]`;

export interface Standing {
  /** The owner's counter at the moment when the records were read. */
  counter: number;
  byId: Map<string, SyncedRecord>;
}

export interface Statements {
  load(ownerId: string, ids: string[]): Promise<Standing>;
  countLines(ownerId: string, projectId: string): Promise<number>;
  /** Stores nothing, and gives false, if the owner's counter has moved on from `counter`. */
  save(
    ownerId: string,
    counter: number,
    bodies: SyncedRecord[],
  ): Promise<boolean>;
}

function prepareLoad(db: Queryable): Statements['load'] {
  const statement = db
    .select({ counter: users.syncCounter, body: records.body })
    .from(users)
    .leftJoin(
      records,
      and(eq(records.ownerId, users.id), sql`${records.id} = any(${IDS})`),
    )
    .where(eq(users.id, OWNER_ID))
    .prepare('load_records');

  return async (ownerId, ids) => {
    const rows = await statement.execute({ ownerId, ids });
    const bodies = rows.flatMap(row => row.body ?? []);
    return {
      counter: existingOwner(rows).counter,
      byId: new Map(bodies.map(body => [body.id, body])),
    };
  };
}

function prepareCountLines(db: Queryable): Statements['countLines'] {
  const statement = db
    .select({ lineCount: count() })
    .from(records)
    .where(
      and(
        eq(records.ownerId, OWNER_ID),
        eq(records.projectId, sql.placeholder('projectId')),
        eq(records.type, 'lineItem'),
        isNull(records.deletedAt),
      ),
    )
    .prepare('count_lines');

  return async (ownerId, projectId) => {
    const [row] = await statement.execute({ ownerId, projectId });
    return row?.lineCount ?? 0;
  };
}

export function prepareSave(db: Queryable): Statements['save'] {
  const before = sql.placeholder('counter');
  const raised = db.$with('raised').as(
    db
      .update(users)
      .set({ syncCounter: sql`${sql.placeholder('lastVersion')}` })
      .where(and(eq(users.id, OWNER_ID), eq(users.syncCounter, before)))
      .returning({ id: users.id }),
  );
  const statement = db
    .with(raised)
    .insert(records)
    .select(
      sql`select raised.id, sent.id, type, project_id, version, case when is_deleted then now() end, body
        from raised, jsonb_to_recordset(${sql.placeholder('rows')})
          as sent(id uuid, type text, project_id uuid, version bigint, is_deleted boolean, body jsonb)`,
    )
    .onConflictDoUpdate({
      target: [records.ownerId, records.id],
      set: {
        version: sql`excluded.version`,
        deletedAt: sql`excluded.deleted_at`,
        body: sql`excluded.body`,
      },
    })
    .returning({ version: records.version })
    .prepare('save_records');

  return async (ownerId, counter, bodies) => {
    if (bodies.length === 0) {
      return true;
    }
    const rows = bodies.map((body, index) => ({
      id: body.id,
      type: body.type,
      project_id: parentProjectId(body),
      version: counter + index + 1,
      is_deleted: body.deletedAt !== undefined,
      body,
    }));
    const saved = await statement.execute({
      ownerId,
      counter,
      lastVersion: counter + rows.length,
      rows: JSON.stringify(rows),
    });
    return saved.length > 0;
  };
}

export function prepareStatements(db: Queryable): Statements {
  return {
    load: prepareLoad(db),
    countLines: prepareCountLines(db),
    save: prepareSave(db),
  };
}
