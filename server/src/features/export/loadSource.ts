import { hasPictures, type ExportRequest, type User } from '@aplomb/core';
import type { ServerContext } from '../../shared/ServerContext';
import { loadEstimateJson, requireProject } from '../records';
import type { StoredSource } from './ExportSource';
import { loadCover, loadRenderings } from './loadPictures';

function todayInUtc(): string {
  return new Date().toISOString().slice(0, 'yyyy-mm-dd'.length);
}

export async function loadSource(
  context: ServerContext,
  user: User,
  request: ExportRequest,
): Promise<StoredSource> {
  const project = await requireProject(context.db, user.id, request.projectId);
  return {
    request,
    date: request.date ?? todayInUtc(),
    author: user,
    project,
    recordsJson: await loadEstimateJson(context.db, user.id, project.id),
    cover: hasPictures(request)
      ? await loadCover(context, user.id, project)
      : undefined,
    renderings: hasPictures(request)
      ? await loadRenderings(context, user.id, project)
      : [],
  };
}
