import {
  nextStamp,
  type ChatMessage,
  type ChatTurn,
  type Language,
  type UnitSystem,
} from '@aplomb/core';
import { v5 as derivedId } from 'uuid';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import type { DescribeSiteUseCase } from '../../estimate';
import { inThreadOrder } from '../domain/thread';
import type { ChatGateway } from './ChatGateway';

function toTurn({ role, text, followUp, source }: ChatMessage): ChatTurn {
  return { role, source, text: followUp ? `${text}\n${followUp}` : text };
}

/** Gets the answer to the thread's last message, if that is the user's. */
export class FetchReplyUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly synchronizer: Synchronizer,
    private readonly chat: ChatGateway,
    private readonly describeSite: DescribeSiteUseCase,
  ) {}

  async execute(
    projectId: string,
    language: Language,
    unitSystem: UnitSystem,
  ): Promise<void> {
    // The server reads what is accepted and rejected from its own copy.
    await this.synchronizer.syncNow();
    const thread = inThreadOrder(
      await this.records.list(projectId, 'chatMessage'),
    );
    const question = thread.at(-1);
    if (question?.role !== 'user') {
      return;
    }
    const { site, ...reply } = await this.chat.reply({
      projectId,
      language,
      unitSystem,
      messages: thread.map(toTurn),
    });
    if (site) {
      await this.describeSite.execute(projectId, site);
    }
    await this.records.edit(projectId, editor => {
      // One question has one reply, however often it is asked.
      const id = derivedId('reply', question.id);
      editor.add(
        'chatMessage',
        {
          ...reply,
          role: 'assistant',
          createdAt: nextStamp(editor.now, question.createdAt),
        },
        id,
      );
    });
  }
}
