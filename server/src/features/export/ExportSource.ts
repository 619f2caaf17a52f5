import type { EstimateParts, ExportRequest, Project, User } from '@aplomb/core';

export interface PrintedCover {
  dataUrl: string;
  isRendering: boolean;
}

export interface PrintedRendering {
  dataUrl: string;
  prompt: string;
}

/** All that a file is made from, as plain data that can cross to a worker thread. */
export interface ExportSource {
  request: ExportRequest;
  date: string;
  author: Pick<User, 'displayName' | 'company'>;
  project: Project;
  parts: EstimateParts;
  cover?: PrintedCover;
  renderings: PrintedRendering[];
}

/** The same with its lines still as text. Parsing and copying thousands would hold up the thread that answers calls. */
export interface StoredSource extends Omit<ExportSource, 'parts'> {
  recordsJson: string;
}
