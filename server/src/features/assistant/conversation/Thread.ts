import {
  foldText,
  type ChatTurn,
  type LineSource,
  type Site,
} from '@aplomb/core';
import { readSite } from '../text/readSite';
import { findRoomKinds } from '../text/roomKinds';
import { withCorrections } from '../text/withCorrections';
import { QUESTIONS, type Answer, type Question } from './questions';

/** A user's turn, with the assistant's turn that it follows. */
interface Exchange {
  asked: string;
  question?: Question;
  turn: ChatTurn;
  answer?: Answer;
}

const NOT_SURE = /not sure|don't know|no idea|sais pas|aucune idee/;

/** A longer answer may say more than was asked, so the model reads it too. */
const WORDS_IN_A_PLAIN_ANSWER = 5;

/** With the instructions and the answer, this fits a context of 8,192 tokens. */
const REQUEST_CHARACTERS = 6_000;

function toExchange(turn: ChatTurn, before?: ChatTurn): Exchange {
  const asked = before?.role === 'assistant' ? before.text.trim() : '';
  const question = QUESTIONS.find(
    ({ text }) => asked.endsWith(text.en) || asked.endsWith(text.fr),
  );
  if (!question) {
    return { asked, turn };
  }
  const askedRooms = findRoomKinds(asked);
  const isAboutAnotherRoom =
    question.about === 'room' &&
    findRoomKinds(turn.text).some(kind => !askedRooms.includes(kind));
  if (isAboutAnotherRoom) {
    return { asked, question, turn };
  }
  const folded = foldText(turn.text);
  const answer =
    NOT_SURE.test(folded) && !/\d/.test(folded) ? {} : question.read(folded);
  return { asked, question, turn, answer };
}

function isPlainAnswer({ turn, answer }: Exchange): boolean {
  return (
    answer !== undefined &&
    turn.text.trim().split(/\s+/).length <= WORDS_IN_A_PLAIN_ANSWER
  );
}

function textOf(exchanges: Exchange[]): string {
  return exchanges
    .filter(exchange => !isPlainAnswer(exchange))
    .map(({ turn }) => withCorrections(turn.text))
    .join('\n');
}

/**
 * The messages of a chat, as the request in hand and what came before it.
 * A request stays in hand for as long as the assistant replies to it with a question.
 */
export class Thread {
  /** What the model has to read: the request, without the answers that code has read. */
  readonly requestText: string;
  readonly earlierText: string;
  private readonly earlier: Exchange[];
  private readonly request: Exchange[];

  constructor(turns: ChatTurn[]) {
    const exchanges = turns.flatMap((turn, index) =>
      turn.role === 'user' ? toExchange(turn, turns[index - 1]) : [],
    );
    const start = exchanges.findLastIndex(
      ({ asked, question, turn }, index) =>
        index === 0 || turn.source || (asked && !question),
    );
    this.earlier = exchanges.slice(0, start);
    this.request = exchanges.slice(start);
    this.earlierText = textOf(this.earlier);
    this.requestText = textOf(this.request).slice(-REQUEST_CHARACTERS);
  }

  get source(): LineSource {
    return this.request[0]?.turn.source ?? 'assistant';
  }

  get isAtPlainAnswer(): boolean {
    return this.request.slice(-1).some(isPlainAnswer);
  }

  get questionCount(): number {
    return this.request.filter(({ question }) => question).length;
  }

  /** What the request says about the site. A certificate's advice is not about this one. */
  get site(): Site {
    return this.request
      .filter(({ turn }) => turn.source !== 'certificate')
      .reduce(
        (site, { turn, answer }) => ({
          ...site,
          ...readSite(turn.text),
          ...answer?.site,
        }),
        {},
      );
  }

  hasAsked(wording: string): boolean {
    return [...this.earlier, ...this.request].some(
      ({ asked }) => asked === wording,
    );
  }

  answerTo(wording: string): Answer | undefined {
    return this.request.findLast(({ asked }) => asked === wording)?.answer;
  }
}
