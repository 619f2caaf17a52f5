import {
  itemKey,
  sortPackageItems,
  writtenItemSchema,
  type DescribeReply,
  type Language,
  type WorkPackage,
} from '@aplomb/core';
import { v5 as derivedId } from 'uuid';
import type { RecordEditor } from '../../../shared/application/ports/RecordRepository';
import { addLines } from '../../estimate';

/** An item that is written again keeps its line, and so its price. What the user changed is left alone. */
export function saveDescription(
  editor: RecordEditor,
  workPackage: WorkPackage,
  { items, ...written }: DescribeReply,
  language: Language,
): void {
  const { id: packageId, writtenItems = [] } = workPackage;
  const { untouched, settledKeys } = sortPackageItems(
    workPackage,
    editor.list('lineItem'),
  );
  // With ids that follow from the work, two phones that describe one package make the same lines.
  const newLines = items
    .filter(item => !settledKeys.has(itemKey(item)))
    .map(line => ({
      line,
      packageId,
      id: derivedId(itemKey(line), packageId),
    }));

  for (const { id } of untouched) {
    const again = newLines.find(newLine => newLine.id === id);
    if (again) {
      const { label, quantity, unit, working } = again.line;
      editor.change('lineItem', id, { label, quantity, unit, working });
    } else {
      editor.remove(id);
    }
  }
  addLines(editor, newLines, language);
  editor.change('workPackage', packageId, {
    ...written,
    state: 'described',
    writing: undefined,
    isDescriptionEdited: undefined,
    writtenItems: [
      ...writtenItems.filter(item => settledKeys.has(itemKey(item))),
      ...newLines.map(({ id, line }) =>
        writtenItemSchema.parse({ ...line, id }),
      ),
    ],
  });
}
