import {
  qualityChange,
  type Language,
  type LineDraft,
  type LineItem,
} from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { packageIdAt, type Destination } from './addLines';

interface LineEdit {
  changes: Partial<LineDraft>;
  /** Given only if the line moves. */
  destination?: Destination;
}

export class EditLineUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(
    line: LineItem,
    { changes, destination }: LineEdit,
    language: Language,
  ): Promise<void> {
    return this.records.edit(line.projectId, editor => {
      const move = destination && {
        packageId: packageIdAt(
          editor,
          destination,
          changes.trade ?? line.trade,
          language,
        ),
      };
      const allChanges = { ...changes, ...move };
      if (Object.keys(allChanges).length > 0) {
        // Another device may have deleted the line while the form was open. This edit is the later one.
        editor.restore(line.id);
        editor.change('lineItem', line.id, allChanges);
      }
      const edited = editor.find('lineItem', line.id);
      if (edited && 'brand' in changes) {
        // It may also have changed the quality, which the brand must follow.
        editor.change(
          'lineItem',
          line.id,
          qualityChange(edited, edited.quality),
        );
      }
    });
  }
}
