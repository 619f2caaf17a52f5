import { findService, foldText, type Room } from '@aplomb/core';
import { readItems } from '../../../shared/ai/readAnswer';
import type { Conversation } from '../conversation/loadConversation';
import { isInUnit, toRoomSize, type Figure } from '../text/readFigures';
import { readCeilingHeight } from '../text/readSite';
import { findRoomKinds, ROOM_KINDS } from '../text/roomKinds';
import type { Job } from '../work/Job';
import { roomEntrySchema, SCOPE_CODES, workSchema } from './answerSchema';

function findRoom(id: string, { soFar, pricing }: Conversation): Room {
  const kind = ROOM_KINDS.find(candidate => candidate.id === id);
  const known =
    soFar.rooms.find(room => foldText(room.name) === foldText(id)) ??
    soFar.rooms.findLast(room => kind && findRoomKinds(room.name)[0] === kind);
  return {
    name: kind?.name[pricing.language] ?? id,
    roomType: kind?.roomType,
    ...known,
  };
}

export function readJobs(
  candidates: unknown[],
  figures: Figure[],
  conversation: Conversation,
): { jobs: Job[]; unreadableCount: number } {
  const { book } = conversation.pricing;
  const entries = readItems(roomEntrySchema, candidates);
  const itemSchema = workSchema(book.services.map(service => service.code));
  const heightM = readCeilingHeight(conversation.thread.requestText);
  let { unreadableCount } = entries;
  const jobs = entries.items.map(entry => {
    const work = readItems(itemSchema, entry.work);
    unreadableCount += work.unreadableCount;
    const area = figures.findLast(
      figure => figure.value === entry.m2 && isInUnit(figure, 'm2'),
    );
    const coded = work.items.filter(item => 'code' in item);
    return {
      room: {
        ...findRoom(entry.room, conversation),
        ...(area && toRoomSize(area)),
        ...(heightM && { heightM }),
      },
      scope: coded.map(({ code }) => SCOPE_CODES.get(code)).findLast(Boolean),
      keptParts: entry.keep ?? [],
      listed: coded.flatMap(({ code, quantity }) => {
        const service = findService(book, code);
        return service
          ? {
              code,
              quantity: figures.find(
                figure =>
                  figure !== area &&
                  figure.value === quantity &&
                  isInUnit(figure, service.unit),
              )?.value,
            }
          : [];
      }),
      unlisted: work.items.filter(item => 'label' in item),
    };
  });
  return { jobs, unreadableCount };
}
