import { nextOrder, type Zone } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { markOutdated, packagesIn } from './treeEdits';

/** A description depends on each of these. */
export type ZoneFields = Pick<Zone, 'name' | 'areaM2' | 'roomType' | 'note'>;

export class SaveZoneUseCase {
  constructor(private readonly records: RecordRepository) {}

  add(projectId: string, fields: ZoneFields): Promise<void> {
    return this.records.edit(projectId, editor => {
      editor.add('zone', { ...fields, order: nextOrder(editor.list('zone')) });
    });
  }

  change({ id, projectId }: Zone, changes: Partial<ZoneFields>): Promise<void> {
    // Sides that were given in another mode would contradict a new area.
    const sides = 'areaM2' in changes && {
      lengthM: undefined,
      widthM: undefined,
    };
    return this.records.edit(projectId, editor => {
      if (Object.keys(changes).length > 0) {
        editor.change('zone', id, { ...changes, ...sides });
        markOutdated(editor, packagesIn(editor, id));
      }
    });
  }
}
