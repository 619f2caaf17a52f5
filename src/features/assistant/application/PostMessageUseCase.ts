import { nextStamp, type LineSource } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { inThreadOrder } from '../domain/thread';

export interface OutgoingMessage {
  /** A message with an id is posted only once. */
  id?: string;
  text: string;
  source?: LineSource;
}

/** Stores the user's message before any reply is asked for, so that no failure loses it. */
export class PostMessageUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(
    projectId: string,
    { id, text, source }: OutgoingMessage,
  ): Promise<void> {
    return this.records.edit(projectId, editor => {
      const last = inThreadOrder(editor.list('chatMessage')).at(-1);
      editor.add(
        'chatMessage',
        {
          role: 'user',
          text,
          source,
          createdAt: nextStamp(editor.now, last?.createdAt),
        },
        id,
      );
    });
  }
}
