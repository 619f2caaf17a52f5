import { reviewEstimate, type PricingContext } from '@aplomb/core';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import { addLines } from './addLines';

export class AcceptSuggestionUseCase {
  constructor(private readonly records: RecordRepository) {}

  /** Reviews the estimate as it now stands, so a second tap finds nothing left to add. */
  execute(
    projectId: string,
    suggestionKey: string,
    context: PricingContext,
  ): Promise<void> {
    return this.records.edit(projectId, editor => {
      const { suggestions } = reviewEstimate(
        {
          zones: editor.list('zone'),
          packages: editor.list('workPackage'),
          lines: editor.list('lineItem'),
        },
        editor.list('dismissal').map(dismissal => dismissal.suggestionKey),
        context,
      );
      const suggestion = suggestions.find(({ key }) => key === suggestionKey);
      if (suggestion) {
        const { line, zoneId } = suggestion;
        addLines(editor, [{ line, zoneId }], context.language);
      }
    });
  }
}
