import { ApiError } from '../../shared/http/ApiError';
import type { ExportSource } from './ExportSource';

/** A PDF is laid out whole in memory. With more text than this, it could outgrow its worker. */
const MOST_CHARACTERS = 1_000_000;

export function refuseOverlongPdf({ request, parts }: ExportSource): void {
  const characterCount = [
    ...parts.lines.map(line => line.label + line.description),
    ...parts.packages.map(workPackage => workPackage.description),
  ].reduce((count, text) => count + text.length, 0);
  if (request.format === 'pdf' && characterCount > MOST_CHARACTERS) {
    throw new ApiError(
      'limit_reached',
      `A PDF holds at most ${MOST_CHARACTERS.toLocaleString('en')} characters of labels and descriptions. Export to Excel instead.`,
    );
  }
}
