import { randomUUID } from 'node:crypto';
import type {
  ChatMessage,
  ChatReply,
  ChatTurn,
  Decision,
  Language,
  LineSource,
  Project,
  UnitSystem,
} from '@aplomb/core';
import type { Caller } from '../../../../../test/support/Caller';

/** Holds a conversation as the phone does: it sends the whole thread, and stores each reply. */
export class Chat {
  readonly turns: ChatTurn[] = [];
  unitSystem?: UnitSystem;
  private lastMessage?: ChatMessage;
  private clock = Date.now();

  constructor(
    readonly caller: Caller,
    public project: Project,
    private readonly language?: Language,
  ) {}

  say(text: string, source?: LineSource) {
    this.turns.push({ role: 'user', text, source });
    return this.fetchReply();
  }

  /** Fails with the code of the server's refusal. */
  async fetchReply(): Promise<ChatReply> {
    const { status, body } = await this.caller.send('POST', '/ai/chat', {
      projectId: this.project.id,
      messages: this.turns,
      language: this.language,
      unitSystem: this.unitSystem,
    });
    if (status !== 200) {
      throw new Error(body.code);
    }
    await this.store(body);
    return body;
  }

  /** Decides every proposal of the last reply. */
  async decide(decision: Decision) {
    const proposals = this.lastMessage?.proposedItems ?? [];
    await this.caller.push({
      ...this.lastMessage,
      decisions: Object.fromEntries(proposals.map(({ id }) => [id, decision])),
      updatedAt: this.nextStamp(),
    });
  }

  private async store({ site, ...reply }: ChatReply) {
    const stamp = this.nextStamp();
    this.turns.push({
      role: 'assistant',
      text: [reply.text, reply.followUp].filter(Boolean).join('\n'),
    });
    this.project = {
      ...this.project,
      site: { ...this.project.site, ...site },
      updatedAt: stamp,
    };
    this.lastMessage = {
      ...reply,
      type: 'chatMessage',
      id: randomUUID(),
      projectId: this.project.id,
      role: 'assistant',
      createdAt: stamp,
      updatedAt: stamp,
    };
    await this.caller.push(this.project, this.lastMessage);
  }

  private nextStamp() {
    this.clock += 1;
    return new Date(this.clock).toISOString();
  }
}
