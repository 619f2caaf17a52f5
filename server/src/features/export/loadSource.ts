import { hasPictures, type ExportRequest, type User } from '@aplomb/core';
import type { ServerContext } from '../../shared/ServerContext';
import { loadEstimateParts, requireProject } from '../records';
import type { ExportSource } from './ExportSource';
import { loadCover, loadRenderings } from './loadPictures';

function todayInUtc(): string {
  return new Date().toISOString().slice(0, 'yyyy-mm-dd'.length);
}

export async function loadSource(
  context: ServerContext,
  user: User,
  request: ExportRequest,
): Promise<ExportSource> {
  const project = await requireProject(context.db, user.id, request.projectId);
  return {
    request,
    date: request.date ?? todayInUtc(),
    author: user,
    project,
    parts: await loadEstimateParts(context.db, user.id, project.id),
    cover: hasPictures(request)
      ? await loadCover(context, user.id, project)
      : undefined,
    renderings: hasPictures(request)
      ? await loadRenderings(context, user.id, project)
      : [],
  };
}
