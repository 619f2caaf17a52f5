import type { Proposal, Room, Service } from '@aplomb/core';
import { quoteForPrompt } from '../../../shared/ai/quoteForPrompt';
import type { Conversation } from '../conversation/loadConversation';
import { readFigures } from '../text/readFigures';

/** Code keeps decided work from being proposed again, so the model needs only the latest of it. */
const DECISIONS_SHOWN = 12;

export interface Briefing {
  rooms: Room[];
  services: Service[];
  earlierSizes: string[];
}

function quoteAll(texts: string[]): string {
  return texts.map(quoteForPrompt).join(', ');
}

function latestLabels(lines: Proposal[]): string {
  return quoteAll(lines.slice(-DECISIONS_SHOWN).map(line => line.label));
}

/** Small models cannot be trusted to multiply sides or to convert feet. */
function conversions(text: string): string {
  return readFigures(text)
    .filter(({ typed, value }) => parseFloat(typed.replace(',', '.')) !== value)
    .map(({ typed, value, unit = '' }) => `${typed} = ${value} ${unit}`)
    .join(', ');
}

/** What changes least comes first, for the model server's cache. */
export function describeRequest(
  { project, soFar, thread }: Conversation,
  { rooms, services, earlierSizes }: Briefing,
): string {
  const facts = [
    project.name,
    project.city,
    project.surfaceM2 && `${project.surfaceM2} m2`,
  ];
  const sections = {
    Project: quoteForPrompt(facts.filter(Boolean).join(', ')),
    Rooms: quoteAll(rooms.map(room => room.name)),
    'Already accepted': latestLabels(soFar.accepted),
    'Already rejected': latestLabels(soFar.rejected),
    'Sizes given earlier': quoteAll(earlierSizes),
    Figures: conversions([...earlierSizes, thread.requestText].join('\n')),
    Services: services.map(service => service.code).join(', '),
    Request: quoteForPrompt(thread.requestText),
  };
  return Object.entries(sections)
    .filter(([, content]) => content)
    .map(([title, content]) => `${title}: ${content}`)
    .join('\n');
}
