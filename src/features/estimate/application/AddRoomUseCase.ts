import {
  nextOrder,
  type Language,
  type LineDraft,
  type Room,
} from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { addLines } from './addLines';

interface NewRoom {
  /** The id of the zone to make. A room is added only once. */
  zoneId: string;
  room: Room;
  lines: LineDraft[];
}

export class AddRoomUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(
    projectId: string,
    { zoneId, room, lines }: NewRoom,
    language: Language,
  ): Promise<void> {
    return this.records.edit(projectId, editor => {
      if (editor.find('zone', zoneId)) {
        return;
      }
      const order = nextOrder(editor.list('zone'));
      editor.add('zone', { ...room, order }, zoneId);
      const newLines = lines.map(line => ({ line, zoneId }));
      addLines(editor, newLines, language);
    });
  }
}
