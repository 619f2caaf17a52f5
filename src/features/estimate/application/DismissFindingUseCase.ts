import { v5 as derivedId } from 'uuid';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';

const DISMISSAL_NAMESPACE = 'b2c7e9a4-31f6-4d58-8e0b-7a64c1d5f293';

/** The same for a second tap, and on a second phone. */
function dismissalId(projectId: string, suggestionKey: string): string {
  return derivedId(`${projectId}/${suggestionKey}`, DISMISSAL_NAMESPACE);
}

export class DismissFindingUseCase {
  constructor(private readonly records: RecordRepository) {}

  execute(projectId: string, suggestionKey: string): Promise<void> {
    const id = dismissalId(projectId, suggestionKey);
    return this.records.edit(projectId, editor => {
      editor.add('dismissal', { suggestionKey }, id);
    });
  }

  undo(projectId: string, suggestionKey: string): Promise<void> {
    return this.records.edit(projectId, editor =>
      editor.remove(dismissalId(projectId, suggestionKey)),
    );
  }
}
