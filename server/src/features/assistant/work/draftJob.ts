import { randomUUID } from 'node:crypto';
import {
  draftLine,
  findService,
  hasWorkToDo,
  partsOf,
  templateServices,
  type LineDraft,
  type LineSource,
  type PriceBook,
  type Priced,
  type PricingContext,
  type Proposal,
  type Quality,
  type Service,
} from '@aplomb/core';
import type { Job, ListedWork, UnlistedWork } from './Job';
import { displacedCodes, findRoomPart } from './roomParts';

export interface Drafting {
  quality: Quality;
  source: LineSource;
  pricing: PricingContext;
}

/** Of two coverings for the whole of one floor, the second is a change of mind. */
function withOneFloor(listed: ListedWork[]): ListedWork[] {
  const dropped = listed
    .filter(({ code, quantity }) => findRoomPart(code) === 'floor' && !quantity)
    .slice(0, -1);
  return listed.filter(work => !dropped.includes(work));
}

function servicesOf(job: Job, book: PriceBook): Service[] {
  const { roomType = 'other' } = job.room;
  const chosenCodes = withOneFloor(job.listed).map(({ code }) => code);
  const displaced = displacedCodes(chosenCodes, job.keptParts);
  const template = job.scope ? templateServices(roomType, job.scope, book) : [];
  // The template comes last so that its rule stands: it knows what the other work leaves to do.
  const services = [
    ...chosenCodes.flatMap(code => findService(book, code) ?? []),
    ...template
      .filter(
        ({ service, isTicked }) =>
          isTicked && !displaced.includes(service.code),
      )
      .map(({ service }) => service),
  ];
  const byCode = new Map(services.map(service => [service.code, service]));
  const included = services.flatMap(({ code }) => partsOf(code, roomType));
  return [...byCode.values()].filter(({ code }) => !included.includes(code));
}

function draftUnlisted(
  { label, description, quantity, unit, low, mid, high }: UnlistedWork,
  { quality, source }: Drafting,
): Priced<LineDraft> {
  return {
    label,
    description,
    quantity,
    unit,
    quality,
    source,
    trade: 'other',
    unitPriceLow: low,
    unitPriceMid: mid,
    unitPriceHigh: high,
    priceOrigin: { kind: 'ai' },
    working: { basis: 'assumed', terms: [] },
  };
}

/** A job's own lines, before the work that goes with them. */
export function draftJob(job: Job, drafting: Drafting): Priced<Proposal>[] {
  const { room } = job;
  const { quality, source, pricing } = drafting;
  const quantities = new Map(
    job.listed
      .filter(work => work.quantity)
      .map(work => [work.code, work.quantity]),
  );
  const listed = servicesOf(job, pricing.book)
    .map(service => {
      const quantity = quantities.get(service.code);
      return draftLine(service, { room, quantity, quality, source }, pricing);
    })
    .filter(hasWorkToDo);
  const unlisted = job.unlisted.map(work => draftUnlisted(work, drafting));
  return [...listed, ...unlisted].map(line => ({
    ...line,
    id: randomUUID(),
    room,
  }));
}
