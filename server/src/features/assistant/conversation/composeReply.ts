import {
  givenArea,
  proposalSchema,
  type ChatReply,
  type Formatter,
  type Proposal,
  type Room,
} from '@aplomb/core';
import { readItems } from '../../../shared/ai/readAnswer';
import type { Understanding } from '../model/understandRequest';
import { readRoomSize } from '../text/readFigures';
import { findRoomKinds } from '../text/roomKinds';
import { hasWork } from '../work/Job';
import { proposeWork, type ProposedWork } from '../work/proposeWork';
import { nextQuestion, withAnswers } from './askQuestions';
import type { Conversation } from './loadConversation';
import { WORDING } from './wording';

type Content = Pick<ChatReply, 'text'> & Partial<ChatReply>;

const NAMES_IN_A_LIST = 5;

/** The phone sends the reply back as a turn, which has a limit. */
const REPLY_CHARACTERS = 3_000;

/** The phone stores a reply as one record, which has a limit too. */
const PROPOSALS_PER_REPLY = 200;

function listOf(names: string[]): string {
  const distinct = [...new Set(names)];
  const shown = distinct.slice(0, NAMES_IN_A_LIST).join(', ');
  const hiddenCount = distinct.length - NAMES_IN_A_LIST;
  return hiddenCount > 0 ? `${shown} (+${hiddenCount})` : shown;
}

function describeRoom(room: Room, format: Formatter): string {
  const area = givenArea(room);
  return area ? `${room.name} (${format.quantity(area, 'm2')})` : room.name;
}

function describeWork(
  work: ProposedWork,
  skipped: string[],
  format: Formatter,
): string {
  const { language } = format;
  const wording = WORDING[language];
  const labelsOf = (lines: Proposal[]): string =>
    listOf(lines.map(line => line.label));
  const rooms = listOf(
    work.proposals.flatMap(({ room }) =>
      room ? describeRoom(room, format) : [],
    ),
  );
  const companions = labelsOf(work.companions);
  const unlisted = labelsOf(
    work.proposals.filter(line => line.priceOrigin?.kind === 'ai'),
  );
  const repeats = labelsOf(work.repeats);
  return [
    rooms && wording.proposing(rooms),
    companions && wording.companions(companions),
    unlisted && wording.unlisted(unlisted),
    repeats && wording.repeats(repeats),
    skipped.length > 0 && wording.skipped(listOf(skipped)),
    ...work.warnings.map(warning => warning[language]),
  ]
    .filter(Boolean)
    .join(' ');
}

function replyToWork(
  { jobs, skipped, unreadableCount }: Understanding,
  conversation: Conversation,
): Content {
  const { language } = conversation.pricing;
  const { anythingElse, thereIsMore } = WORDING[language];
  const work = proposeWork(jobs, conversation.soFar, conversation);
  const valid = readItems(proposalSchema, work.proposals);
  return {
    text: describeWork(work, skipped, conversation.format),
    proposedItems: valid.items.slice(0, PROPOSALS_PER_REPLY),
    followUp:
      valid.items.length > PROPOSALS_PER_REPLY ? thereIsMore : anythingElse,
    unreadableCount: unreadableCount + valid.unreadableCount,
  };
}

function replyToTalk(
  { jobs, advice }: Understanding,
  conversation: Conversation,
): Content {
  const { soFar, thread, pricing } = conversation;
  const wording = WORDING[pricing.language];
  if (advice) {
    return { text: advice };
  }
  // A small model notes a room even for "thanks".
  const isNamingARoom =
    jobs.length > 0 && findRoomKinds(thread.requestText).length > 0;
  const isGivingFacts =
    Object.keys(thread.site).length > 0 ||
    (jobs.length > 0 && readRoomSize(thread.requestText) !== undefined);
  if (!isNamingARoom && !isGivingFacts) {
    return { text: wording.noWork, quickReplies: wording.examples };
  }
  const lines = [...soFar.accepted, ...soFar.waiting];
  const untouched = jobs.filter(
    job =>
      isNamingARoom && !lines.some(line => line.room?.name === job.room.name),
  );
  return (
    nextQuestion(untouched, conversation) ?? {
      text: lines.length > 0 ? wording.notedTooLate : wording.noted,
    }
  );
}

function chooseContent(
  understanding: Understanding,
  conversation: Conversation,
): Content {
  const { unreadableCount } = understanding;
  const jobs = understanding.jobs
    .map(job => withAnswers(job, conversation))
    .filter(hasWork);
  if (jobs.length === 0) {
    return { ...replyToTalk(understanding, conversation), unreadableCount };
  }
  // The request is read again after each question, so its unreadable items are counted at the end.
  return (
    nextQuestion(jobs, conversation) ??
    replyToWork({ ...understanding, jobs }, conversation)
  );
}

export function composeReply(
  conversation: Conversation,
  understanding: Understanding,
): ChatReply {
  const { site } = conversation.thread;
  const content = chooseContent(understanding, conversation);
  return {
    proposedItems: [],
    quickReplies: [],
    unreadableCount: 0,
    ...content,
    text: content.text.slice(0, REPLY_CHARACTERS),
    site: Object.keys(site).length > 0 ? site : undefined,
  };
}
