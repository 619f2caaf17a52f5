import { idSchema, languageSchema } from '@aplomb/core';
import { lt, sql } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { callCounts, resetCodes, sessions } from '../../shared/database/schema';
import type { ServerContext } from '../../shared/ServerContext';
import { mailResetCode } from './passwordReset';

const resetPayloadSchema = z.object({
  ownerId: idSchema.optional(),
  language: languageSchema,
});
const blobsPayloadSchema = z.object({ blobIds: z.array(idSchema) });

export function accountTasks(context: ServerContext): TaskList {
  return {
    mailResetCode: async payload => {
      const { ownerId, language } = resetPayloadSchema.parse(payload);
      if (ownerId) {
        await mailResetCode(context, ownerId, language);
      }
    },
    removeBlobs: async payload => {
      for (const blobId of blobsPayloadSchema.parse(payload).blobIds) {
        await context.fileStore.remove(blobId);
      }
    },
    removeExpiredRows: async () => {
      for (const table of [sessions, resetCodes, callCounts]) {
        await context.db.delete(table).where(lt(table.expiresAt, sql`now()`));
      }
    },
  };
}
