import type { AiClient } from '../../../shared/ai/AiClient';
import type { Conversation } from '../conversation/loadConversation';
import type { Prompt } from './Prompt';

const ANSWERS_KEPT = 500;

/**
 * A quick reply leaves the model's prompt as it was, so its last answer serves again.
 * A server process that lacks the answer asks for it, and is only slower.
 */
export class RecentAnswers {
  private readonly answers = new Map<string, unknown>();

  constructor(private readonly ai: AiClient) {}

  async ask(
    prompt: Prompt,
    { project, thread }: Conversation,
    signal: AbortSignal,
  ): Promise<unknown> {
    const key = [
      project.ownerId,
      project.id,
      prompt.messages.at(-1)?.text,
    ].join();
    if (thread.isAtPlainAnswer && this.answers.has(key)) {
      return this.answers.get(key);
    }
    const answer = await this.ai.answer({ ...prompt, name: 'chat', signal });
    this.answers.set(key, answer);
    const [oldestKey] = this.answers.keys();
    if (oldestKey && this.answers.size > ANSWERS_KEPT) {
      this.answers.delete(oldestKey);
    }
    return answer;
  }
}
