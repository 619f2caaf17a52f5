import { randomUUID } from 'node:crypto';
import {
  draftRoom,
  groupBy,
  TRADE_NAMES,
  type AnyRecord,
  type PriceBook,
  type Project,
  type Room,
  type WorkPackage,
  type WorkScope,
  type Zone,
} from '@aplomb/core';

interface DemoProject extends Pick<
  Project,
  'name' | 'city' | 'surfaceM2' | 'status' | 'site' | 'budget' | 'coverPhotoKey'
> {
  rooms: (Room & { scope: WorkScope })[];
}

const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Flat in Croix-Rousse',
    city: 'Lyon',
    surfaceM2: 50,
    budget: 12_000,
    coverPhotoKey: 'room-living.jpg',
    status: 'estimating',
    site: { floor: 3, hasLift: false },
    rooms: [
      { name: 'Bathroom', roomType: 'bathroom', areaM2: 5, scope: 'renovate' },
    ],
  },
  {
    name: 'Family house',
    city: 'Nantes',
    surfaceM2: 112,
    coverPhotoKey: 'room-kitchen.jpg',
    status: 'ready',
    rooms: [
      { name: 'Kitchen', roomType: 'kitchen', areaM2: 12, scope: 'gut' },
      {
        name: 'Living room',
        roomType: 'living',
        areaM2: 32,
        scope: 'renovate',
      },
      { name: 'Bedroom', roomType: 'bedroom', areaM2: 14, scope: 'refresh' },
    ],
  },
];

function roomRecords(
  project: Project,
  zone: Zone,
  scope: WorkScope,
  book: PriceBook,
): AnyRecord[] {
  const { projectId, updatedAt } = zone;
  const template = draftRoom(zone, scope, 'standard', {
    ...project,
    book,
    myPrices: [],
    language: 'en',
  });
  const lines = template
    .filter(({ isTicked }) => isTicked)
    .map(({ line }) => line);

  return [...groupBy(lines, line => line.trade ?? 'other')].flatMap(
    ([trade, tradeLines], order) => {
      const workPackage: WorkPackage = {
        type: 'workPackage',
        id: randomUUID(),
        projectId,
        updatedAt,
        zoneId: zone.id,
        name: TRADE_NAMES[trade].en,
        trade,
        order,
        description: '',
        state: 'approved',
      };
      return [
        workPackage,
        ...tradeLines.map((line, lineOrder): AnyRecord => ({
          ...line,
          type: 'lineItem',
          id: randomUUID(),
          projectId,
          updatedAt,
          packageId: workPackage.id,
          order: lineOrder,
        })),
      ];
    },
  );
}

/** Two projects, priced from the book by the app's own rules. */
export function demoRecords(book: PriceBook): AnyRecord[] {
  const updatedAt = new Date().toISOString();
  return DEMO_PROJECTS.flatMap(({ rooms, ...fields }) => {
    const project: Project = {
      ...fields,
      type: 'project',
      id: randomUUID(),
      createdAt: updatedAt,
      updatedAt,
    };
    const children = rooms.flatMap(({ scope, ...room }, order) => {
      const zone: Zone = {
        ...room,
        type: 'zone',
        id: randomUUID(),
        projectId: project.id,
        order,
        updatedAt,
      };
      return [zone, ...roomRecords(project, zone, scope, book)];
    });
    return [project, ...children];
  });
}
