import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';

export function addRenderRoutes(_api: Api, _context: ServerContext): void {}

export function renderTasks(
  _context: ServerContext,
): import('graphile-worker').TaskList {
  return {};
}
