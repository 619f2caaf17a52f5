import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { files, users } from '../../shared/database/schema';
import { addJob } from '../../shared/jobs/addJob';

/** The rows go at once. The files' bytes go in a job that commits with them, so a crash strands none. */
export function eraseAccount(db: Queryable, userId: string): Promise<void> {
  return db.transaction(async tx => {
    // With the user's row locked, no file can join after the list is made.
    await tx.select().from(users).where(eq(users.id, userId)).for('update');
    const removedFiles = await tx
      .delete(files)
      .where(eq(files.ownerId, userId))
      .returning({ blobId: files.blobId });
    await tx.execute(sql`
      select graphile_worker.complete_jobs(array_agg(id))
      from graphile_worker.jobs where flags ? ${userId}`);
    await tx.delete(users).where(eq(users.id, userId));
    await addJob(tx, 'removeBlobs', {
      blobIds: removedFiles.map(file => file.blobId),
    });
  });
}
