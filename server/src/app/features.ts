import type { TaskList } from 'graphile-worker';
import { addAssistantRoutes } from '../features/assistant';
import { addCertificateRoutes } from '../features/certificate';
import { addExportRoutes } from '../features/export';
import { addFileRoutes } from '../features/files';
import { addPlanRoutes } from '../features/plans';
import { addPriceRoutes } from '../features/prices';
import { purgeTasks } from '../features/purge';
import { addRecordRoutes } from '../features/records';
import { addRenderRoutes, renderTasks } from '../features/render';
import type { Api } from '../shared/http/Api';
import type { ServerContext } from '../shared/ServerContext';

export function addFeatureRoutes(api: Api, context: ServerContext): void {
  addRecordRoutes(api, context);
  addFileRoutes(api, context);
  addPriceRoutes(api, context);
  addAssistantRoutes(api, context);
  addCertificateRoutes(api, context);
  addRenderRoutes(api, context);
  addPlanRoutes(api, context);
  addExportRoutes(api, context);
}

export function featureTasks(context: ServerContext): TaskList {
  return { ...purgeTasks(context), ...renderTasks(context) };
}
