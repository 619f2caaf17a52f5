import {
  foldText,
  lineTotal,
  sumAmounts,
  type Formatter,
  type Room,
} from '@aplomb/core';
import { draftJob } from '../work/draftJob';
import type { Job } from '../work/Job';
import type { Conversation } from './loadConversation';
import { QUESTIONS, type Answer, type Question } from './questions';
import { WORDING } from './wording';

const QUESTIONS_PER_REQUEST = 2;

export interface WordedQuestion {
  text: string;
  quickReplies: string[];
}

function word(
  question: Question,
  room: Room,
  format: Formatter,
): WordedQuestion {
  const { language } = format;
  const text = question.text[language];
  const replies = question.quickReplies(room.roomType ?? 'other', format);
  return {
    text:
      question.about === 'room'
        ? WORDING[language].inRoom(room.name, text)
        : text,
    quickReplies: [...new Set(replies.map(reply => reply[language]))],
  };
}

function withAnswer(
  job: Job,
  { scope, size, addedCodes = [] }: Answer = {},
): Job {
  return {
    ...job,
    room: { ...job.room, ...size },
    scope: scope ?? job.scope,
    listed: [...addedCodes.map(code => ({ code })), ...job.listed],
  };
}

export function withAnswers(job: Job, { thread, format }: Conversation): Job {
  return QUESTIONS.map(question =>
    thread.answerTo(word(question, job.room, format).text),
  ).reduce(withAnswer, job);
}

/** Prices the job under each quick reply, since a question that moves no figure is not worth asking. */
function changesThePrice(
  question: Question,
  job: Job,
  conversation: Conversation,
): boolean {
  const totals = word(question, job.room, conversation.format).quickReplies.map(
    reply => {
      const answer = question.read(foldText(reply));
      const site = { ...conversation.pricing.site, ...answer?.site };
      const lines = draftJob(withAnswer(job, answer), {
        ...conversation,
        pricing: { ...conversation.pricing, site },
      });
      return sumAmounts(lines.map(lineTotal));
    },
  );
  return new Set(totals).size > 1;
}

export function nextQuestion(
  jobs: Job[],
  conversation: Conversation,
): WordedQuestion | undefined {
  const { thread, pricing, format } = conversation;
  const hasAskedEnough = thread.questionCount >= QUESTIONS_PER_REQUEST;
  const questions = QUESTIONS.filter(
    ({ isEssential }) => isEssential || !hasAskedEnough,
  );
  for (const question of questions) {
    for (const job of jobs) {
      const worded = word(question, job.room, format);
      if (
        question.isOpen(job, pricing) &&
        !thread.hasAsked(worded.text) &&
        changesThePrice(question, job, conversation)
      ) {
        return worded;
      }
    }
  }
  return undefined;
}
