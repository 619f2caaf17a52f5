import type { AiClient, AiTask } from '../../../server/src/shared/ai/AiClient';
import { answerCertificate, answerCertificateSummary } from './certificate';
import { answerChat } from './chat';
import { paintRoom } from './paintRoom';
import { answerDescribe, answerPlans } from './plans';

const ANSWERS: Record<AiTask['name'], (task: AiTask) => unknown> = {
  chat: answerChat,
  certificate: answerCertificate,
  certificateSummary: answerCertificateSummary,
  plans: answerPlans,
  describe: answerDescribe,
};

/** Canned answers in place of a model, so that the app can be tried without one. */
export class StandInAi implements AiClient {
  async answer(task: AiTask): Promise<unknown> {
    return ANSWERS[task.name](task);
  }

  editImage = paintRoom;
}
