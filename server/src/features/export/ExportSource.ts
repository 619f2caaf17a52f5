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
