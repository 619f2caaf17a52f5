import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';

export function addPlanRoutes(_api: Api, _context: ServerContext): void {}
