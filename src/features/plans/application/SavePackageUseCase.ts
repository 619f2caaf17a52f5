import { nextOrder, type WorkPackage, type Zone } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { markOutdated, packagesIn } from './treeEdits';

export class SavePackageUseCase {
  constructor(private readonly records: RecordRepository) {}

  add({ id: zoneId, projectId }: Zone, name: string): Promise<void> {
    return this.records.edit(projectId, editor => {
      const order = nextOrder(packagesIn(editor, zoneId));
      editor.add('workPackage', {
        zoneId,
        name,
        order,
        description: '',
        state: 'proposed',
      });
    });
  }

  rename(workPackage: WorkPackage, name: string): Promise<void> {
    return this.records.edit(workPackage.projectId, editor => {
      if (name !== workPackage.name) {
        editor.change('workPackage', workPackage.id, { name });
        markOutdated(editor, [workPackage]);
      }
    });
  }
}
