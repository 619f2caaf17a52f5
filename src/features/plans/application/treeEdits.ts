import type { WorkPackage } from '@aplomb/core';
import type { RecordEditor } from '../../../shared/application/ports/RecordRepository';

export function packagesIn(
  editor: RecordEditor,
  zoneId: string,
): WorkPackage[] {
  return editor
    .list('workPackage')
    .filter(workPackage => workPackage.zoneId === zoneId);
}

/** Described packages go back to "approved", and keep their descriptions. */
export function markOutdated(
  editor: RecordEditor,
  packages: { id: string }[],
): void {
  for (const { id } of packages) {
    if (editor.find('workPackage', id)?.state === 'described') {
      editor.change('workPackage', id, { state: 'approved' });
    }
  }
}
