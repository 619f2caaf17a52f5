import type { AiClient, AiTask } from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';
import { answerCertificate, answerCertificateSummary } from './certificate';
import { answerChat } from './chat';
import { paintRoom } from './paintRoom';

const ANSWERS: Partial<Record<AiTask['name'], (task: AiTask) => unknown>> = {
  chat: answerChat,
  certificate: answerCertificate,
  certificateSummary: answerCertificateSummary,
};

/** Canned answers in place of a model, so that the app can be tried without one. */
export class StandInAi implements AiClient {
  async answer(task: AiTask): Promise<unknown> {
    const answer = ANSWERS[task.name];
    if (!answer) {
      throw new ApiError(
        'ai_unavailable',
        'The stand-in has no answer to this task.',
      );
    }
    return answer(task);
  }

  editImage = paintRoom;
}
