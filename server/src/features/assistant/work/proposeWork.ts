import { randomUUID } from 'node:crypto';
import {
  foldText,
  reviewEstimate,
  TRADES,
  type EstimateReview,
  type Proposal,
  type Translated,
} from '@aplomb/core';
import { draftJob, type Drafting } from './draftJob';
import type { Job } from './Job';
import type { WorkSoFar } from './loadWorkSoFar';

export interface ProposedWork {
  proposals: Proposal[];
  /** Those of the proposals that the forgotten-work rules added. */
  companions: Proposal[];
  /** Asked for, but already accepted, rejected or waiting. */
  repeats: Proposal[];
  warnings: Translated[];
}

/** A line with no room serves the whole project. */
function isSameWork(line: Proposal, earlier: Proposal): boolean {
  const isSameService =
    line.serviceCode && earlier.serviceCode
      ? line.serviceCode === earlier.serviceCode
      : foldText(line.label) === foldText(earlier.label);
  return (
    isSameService &&
    (!line.room ||
      !earlier.room ||
      foldText(line.room.name) === foldText(earlier.room.name))
  );
}

function inSiteOrder(proposals: Proposal[], jobs: Job[]): Proposal[] {
  const roomNames = [...jobs.map(job => job.room.name), undefined];
  return proposals.toSorted(
    (a, b) =>
      roomNames.indexOf(a.room?.name) - roomNames.indexOf(b.room?.name) ||
      TRADES.indexOf(a.trade ?? 'other') - TRADES.indexOf(b.trade ?? 'other'),
  );
}

export function proposeWork(
  jobs: Job[],
  soFar: WorkSoFar,
  drafting: Drafting,
): ProposedWork {
  const seen = [...soFar.accepted, ...soFar.rejected, ...soFar.waiting];
  const isNew = (line: Proposal): boolean =>
    !seen.some(earlier => isSameWork(line, earlier));

  function review(drafts: Proposal[]): EstimateReview {
    return reviewEstimate(
      { ...soFar.parts, drafts: [...drafts, ...soFar.waiting] },
      soFar.dismissedKeys,
      drafting.pricing,
    );
  }

  // What the estimate lacked before this request is for the Estimate screen to suggest.
  const olderKeys = review([]).suggestions.map(({ key }) => key);

  /** A companion can call for another: a new floor for lifting the old one, and that for carting it away. */
  function companionsOf(drafts: Proposal[]): Proposal[] {
    const found = review(drafts)
      .suggestions.filter(
        ({ kind, key }) => kind === 'forgotten' && !olderKeys.includes(key),
      )
      .map(({ line, room }) => ({
        ...line,
        id: randomUUID(),
        source: drafting.source,
        room,
      }))
      .filter(isNew);
    return found.length > 0
      ? [...found, ...companionsOf([...drafts, ...found])]
      : [];
  }

  const asked = jobs.flatMap(job => draftJob(job, drafting));
  const fresh = asked.filter(isNew);
  const onlyRoom = jobs.length === 1 ? jobs[0]?.room : undefined;
  const companions = companionsOf(fresh).map(line => ({
    ...line,
    room: line.room ?? onlyRoom,
  }));
  const proposals = inSiteOrder([...fresh, ...companions], jobs);
  const doubles = review(proposals).doubles.filter(({ lineIds }) =>
    proposals.some(({ id }) => lineIds.includes(id)),
  );
  return {
    proposals,
    companions,
    repeats: asked.filter(line => !fresh.includes(line)),
    warnings: doubles.map(({ reason }) => reason),
  };
}
