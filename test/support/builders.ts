import { randomUUID } from 'node:crypto';
import { proposalSchema } from '@aplomb/core';
import type {
  ChatMessage,
  LineItem,
  Offer,
  Project,
  Proposal,
  WorkPackage,
  Zone,
} from '@aplomb/core';

const STAMP = '2026-01-05T10:00:00.000Z';
const ANY_PROJECT_ID = '00000000-0000-4000-8000-000000000001';

export function aProject(fields: Partial<Project> = {}): Project {
  return {
    type: 'project',
    id: randomUUID(),
    name: 'Flat in Lyon',
    status: 'draft',
    createdAt: STAMP,
    updatedAt: STAMP,
    ...fields,
  };
}

export function aZone(fields: Partial<Zone> = {}): Zone {
  return {
    type: 'zone',
    id: randomUUID(),
    projectId: ANY_PROJECT_ID,
    name: 'Bathroom',
    order: 0,
    updatedAt: STAMP,
    ...fields,
  };
}

export function aPackage(fields: Partial<WorkPackage> = {}): WorkPackage {
  return {
    type: 'workPackage',
    id: randomUUID(),
    projectId: ANY_PROJECT_ID,
    zoneId: randomUUID(),
    name: 'Tiling',
    order: 0,
    description: '',
    state: 'approved',
    updatedAt: STAMP,
    ...fields,
  };
}

export function aLine(fields: Partial<LineItem> = {}): LineItem {
  return {
    type: 'lineItem',
    id: randomUUID(),
    projectId: ANY_PROJECT_ID,
    label: 'Wall tiling',
    description: 'Glazed ceramic, grouted',
    quantity: 1,
    unit: 'm2',
    quality: 'standard',
    unitPriceLow: 5,
    unitPriceMid: 100,
    unitPriceHigh: 150,
    source: 'manual',
    updatedAt: STAMP,
    ...fields,
  };
}

export function anUnpricedLine(fields: Partial<LineItem> = {}): LineItem {
  return aLine({
    unitPriceLow: undefined,
    unitPriceMid: undefined,
    unitPriceHigh: undefined,
    source: 'plans',
    ...fields,
  });
}

export function anOffer(fields: Partial<Offer> = {}): Offer {
  return {
    type: 'offer',
    id: randomUUID(),
    projectId: ANY_PROJECT_ID,
    contractor: 'Contractor',
    date: '2026-01-05',
    trades: ['tiling'],
    amounts: {},
    updatedAt: STAMP,
    ...fields,
  };
}

export function aProposal(fields: Partial<Proposal> = {}): Proposal {
  return proposalSchema.parse({ ...aLine({ source: 'assistant' }), ...fields });
}

export function aMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    type: 'chatMessage',
    id: randomUUID(),
    projectId: ANY_PROJECT_ID,
    role: 'user',
    text: 'Hello',
    createdAt: STAMP,
    updatedAt: STAMP,
    ...fields,
  };
}
