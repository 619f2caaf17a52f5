import type { SyncedRecord, UserRole } from '@aplomb/core';
import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  role: text().$type<UserRole>().notNull(),
  company: text(),
  /** Raised by each write to the user's records. A pull's cursor is a value of it. */
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** Renewed after a restore, which tells phones that their cursors no longer hold. */
  syncEpoch: uuid().notNull().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** A row with this column goes when its user does. */
function ownerColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownerColumn(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: ownerColumn().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** How often one caller has met one rate limit in its current window. */
export const callCounts = pgTable('call_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const supportTickets = pgTable(
  'support_tickets',
  {
    userId: ownerColumn(),
    id: uuid().notNull(),
    subject: text().notNull(),
    message: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const records = pgTable(
  'records',
  {
    ownerId: ownerColumn(),
    id: uuid().notNull(),
    type: text().$type<SyncedRecord['type']>().notNull(),
    projectId: uuid(),
    /** The owner's counter when this row was last written. */
    version: bigint({ mode: 'number' }).notNull(),
    deletedAt: timestamp({ withTimezone: true, mode: 'string' }),
    body: jsonb().$type<SyncedRecord>().notNull(),
  },
  table => [
    // Ids are scoped to their owner, so no id can reach another user's record.
    primaryKey({ columns: [table.ownerId, table.id] }),
    uniqueIndex().on(table.ownerId, table.version),
    index().on(table.ownerId, table.projectId, table.type),
  ],
);

export const files = pgTable(
  'files',
  {
    ownerId: ownerColumn(),
    /** What records and the API call the file. */
    key: text().notNull(),
    projectId: uuid().notNull(),
    /** What the file store calls it. The server alone chooses this. */
    blobId: uuid().notNull(),
    mimeType: text().notNull(),
    byteCount: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.key] }),
    index().on(table.ownerId, table.projectId),
  ],
);
