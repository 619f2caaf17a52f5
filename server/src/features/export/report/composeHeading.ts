import { Formatter } from '@aplomb/core';
import type { ExportSource } from '../ExportSource';
import { onOneLine } from '../text';
import type { ReportHeading } from './Report';
import { WORDING } from './wording';

export function composeHeading({
  request,
  project,
  author,
  date,
}: ExportSource): ReportHeading {
  const format = new Formatter(request.language, request.unitSystem);
  const words = WORDING[request.language];
  return {
    format,
    words,
    title: words[request.document].title,
    projectName: onOneLine(project.name),
    city: project.city && onOneLine(project.city),
    surfaceM2: project.surfaceM2,
    author: onOneLine(author.displayName),
    company: author.company && onOneLine(author.company),
    date: format.date(date),
  };
}
