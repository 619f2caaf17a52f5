import {
  groupBy,
  ROOM_NAMES,
  type Language,
  type Rendering,
} from '@aplomb/core';

export type DrawnVersion = Rendering & { imageKey: string };

export interface PicturedRoom {
  name: string;
  /** Oldest first. */
  versions: Rendering[];
  latest: Rendering;
}

export function isDrawn(version: Rendering): version is DrawnVersion {
  return version.imageKey !== undefined;
}

/** One room for each original photo, oldest first. A second bedroom is "Bedroom 2". */
export function picturedRooms(
  renderings: Rendering[],
  language: Language,
): PicturedRoom[] {
  const oldestFirst = [...renderings].sort(
    (a, b) =>
      Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
      a.version - b.version,
  );
  const rooms: PicturedRoom[] = [];
  for (const versions of groupBy(
    oldestFirst,
    rendering => rendering.sourcePhotoKey,
  ).values()) {
    const latest = versions.reduce((_earlier, later) => later);
    const name = ROOM_NAMES[latest.roomType ?? 'other'][language];
    const namesakes = rooms.filter(
      room => room.latest.roomType === latest.roomType,
    ).length;
    rooms.push({
      name: namesakes > 0 ? `${name} ${namesakes + 1}` : name,
      versions,
      latest,
    });
  }
  return rooms;
}
