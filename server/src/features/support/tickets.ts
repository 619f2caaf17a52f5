import { randomUUID } from 'node:crypto';
import { idSchema, type SupportRequest } from '@aplomb/core';
import { and, eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Queryable } from '../../shared/database/openDatabase';
import { supportTickets, users } from '../../shared/database/schema';
import { addJob } from '../../shared/jobs/addJob';
import type { ServerContext } from '../../shared/ServerContext';

const payloadSchema = z.object({ ownerId: idSchema, ticketId: idSchema });

/** Gives the ticket's id. Its mail is a job, which waits out a mail server that is down. */
export function openTicket(
  db: Queryable,
  userId: string,
  { id = randomUUID(), subject, message }: SupportRequest,
): Promise<string> {
  return db.transaction(async tx => {
    const [added] = await tx
      .insert(supportTickets)
      .values({ userId, id, subject, message })
      .onConflictDoNothing()
      .returning({ id: supportTickets.id });
    if (added) {
      await addJob(tx, 'mailTicket', { ownerId: userId, ticketId: id });
    }
    return id;
  });
}

async function mailTicket(
  { db, mailer, supportEmail }: ServerContext,
  userId: string,
  ticketId: string,
): Promise<void> {
  const [row] = await db
    .select({ ticket: supportTickets, user: users })
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .where(and(eq(users.id, userId), eq(supportTickets.id, ticketId)));
  if (!row) {
    return;
  }
  const { ticket, user } = row;
  await mailer.send({
    to: supportEmail,
    replyTo: user.email,
    subject: `[Aplomb] ${ticket.subject}`,
    text: [
      `Ticket ${ticket.id}`,
      `From ${user.email} (${user.displayName}, ${user.role})`,
      '',
      ticket.message,
    ].join('\n'),
  });
}

export function supportTasks(context: ServerContext): TaskList {
  return {
    mailTicket: payload => {
      const { ownerId, ticketId } = payloadSchema.parse(payload);
      return mailTicket(context, ownerId, ticketId);
    },
  };
}
