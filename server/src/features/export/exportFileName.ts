import { toShareableName } from '@aplomb/core';
import type { StoredSource } from './ExportSource';
import { WORDING } from './report/wording';

/** "Estimate 2027-01-08 - Flat in Lyon.pdf". The project comes last, since a long name is cut. */
export function exportFileName({
  request: { document, format, language },
  project,
  date,
}: StoredSource): string {
  const { title } = WORDING[language][document];
  return toShareableName(`${title} ${date} - ${project.name}.${format}`);
}
