import { randomUUID } from 'node:crypto';
import {
  draftLine,
  draftRoom,
  findService,
  reviewEstimate,
  type PricingContext,
  type Proposal,
  type Room,
  type Suggestion,
  type WorkScope,
} from '@aplomb/core';
import { loadPriceBook } from '../../features/prices';

export const book = loadPriceBook();
export const context: PricingContext = { book, myPrices: [], language: 'en' };

export function aDraft(code: string, room?: Room, quantity?: number): Proposal {
  const service = findService(book, code);
  if (!service) {
    throw new Error(`The book has no service "${code}".`);
  }
  const line = draftLine(
    service,
    { room, quantity, quality: 'standard', source: 'manual' },
    context,
  );
  return { ...line, id: randomUUID(), room };
}

export function tickedDrafts(room: Room, scope: WorkScope): Proposal[] {
  return draftRoom(room, scope, 'standard', context)
    .filter(({ isTicked }) => isTicked)
    .map(({ line }) => ({ ...line, id: randomUUID(), room }));
}

export function reviewDrafts(drafts: Proposal[], dismissedKeys: string[] = []) {
  return reviewEstimate(
    { zones: [], packages: [], lines: [], drafts },
    dismissedKeys,
    context,
  );
}

function accept({ line, room }: Suggestion): Proposal {
  return { ...line, id: randomUUID(), room };
}

/** Accepts every suggestion, and then those that they bring in turn. */
export function withSuggestions(drafts: Proposal[]): Proposal[] {
  const accepted = reviewDrafts(drafts).suggestions.map(accept);
  return accepted.length > 0
    ? withSuggestions([...drafts, ...accepted])
    : drafts;
}
