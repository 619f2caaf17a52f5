import { computeTotals, DISCLAIMER, isPriced, NOT_A_QUOTE } from '@aplomb/core';
import type { ExportSource } from '../ExportSource';
import { composeChapters } from './composeChapters';
import { composeHeading } from './composeHeading';
import { listAssumptions } from './notes';
import { outlineByZone } from './outline';
import type { EstimateReport } from './Report';

export function composeEstimate(source: ExportSource): EstimateReport {
  const { project, parts, cover, renderings } = source;
  const { language } = source.request;
  const heading = composeHeading(source);
  const chapters = composeChapters(outlineByZone(parts, language), heading);
  const unpricedCount = parts.lines.filter(line => !isPriced(line)).length;
  return {
    ...heading,
    kind: 'estimate',
    caveat: NOT_A_QUOTE[language],
    chapters,
    totals: computeTotals(parts.lines, project.surfaceM2),
    leftToPrice:
      unpricedCount > 0
        ? heading.words.estimate.leftToPrice(unpricedCount)
        : undefined,
    notes: listAssumptions(heading, chapters, project.site),
    disclaimer: DISCLAIMER[language],
    cover,
    renderings,
  };
}
