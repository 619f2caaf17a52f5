import type { Site } from '@aplomb/core';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../../shared/application/ports/RecordRepository';

export class DescribeSiteUseCase {
  constructor(private readonly records: RecordRepository) {}

  /** Keeps the rest of what is known of the site. No saved line changes. */
  execute(projectId: string, changes: Site): Promise<void> {
    return this.records.edit(ACCOUNT_SCOPE, editor => {
      const known = editor.find('project', projectId)?.site;
      editor.change('project', projectId, { site: { ...known, ...changes } });
    });
  }
}
