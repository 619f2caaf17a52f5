import { parentProjectId, type SyncedRecord } from '@aplomb/core';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { records, users } from '../../shared/database/schema';
import { existingOwner } from './existingOwner';

// The statements of a push. They are prepared, since building and planning one costs more than running it.

const OWNER_ID = sql.placeholder('ownerId');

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
  // One look-up for each id. Given `id = any(…)`, a prepared plan may read all of the owner's rows.
  const bodies = sql<(SyncedRecord | null)[]>`to_jsonb(array(
    select (select body from records where owner_id = users.id and records.id = wanted::uuid)
    from json_array_elements_text(${sql.placeholder('ids')}) as wanted))`;
  const statement = db
    .select({ counter: users.syncCounter, bodies })
    .from(users)
    .where(eq(users.id, OWNER_ID))
    .prepare('load_records');

  return async (ownerId, ids) => {
    const row = existingOwner(
      await statement.execute({ ownerId, ids: JSON.stringify(ids) }),
    );
    const found = row.bodies.filter(body => body !== null);
    return {
      counter: row.counter,
      byId: new Map(found.map(body => [body.id, body])),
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
    const { rowCount } = await statement.execute({
      ownerId,
      counter,
      lastVersion: counter + rows.length,
      rows: JSON.stringify(rows),
    });
    return rowCount === rows.length;
  };
}

export function prepareStatements(db: Queryable): Statements {
  return {
    load: prepareLoad(db),
    countLines: prepareCountLines(db),
    save: prepareSave(db),
  };
}
