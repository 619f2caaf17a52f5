import type { TaskList } from 'graphile-worker';
import { accountTasks, addAccountRoutes } from '../features/accounts';
import { addAssistantRoutes } from '../features/assistant';
import { addCertificateRoutes } from '../features/certificate';
import { addExportRoutes } from '../features/export';
import { addFileRoutes } from '../features/files';
import { addPlanRoutes } from '../features/plans';
import { addPriceRoutes } from '../features/prices';
import { purgeTasks } from '../features/purge';
import { addRecordRoutes } from '../features/records';
import { addRenderRoutes, renderTasks } from '../features/render';
import { addSupportRoutes, supportTasks } from '../features/support';
import type { Api } from '../shared/http/Api';
import { freeAbandonedJobs } from '../shared/jobs/freeAbandonedJobs';
import type { ServerContext } from '../shared/ServerContext';

export function addFeatureRoutes(api: Api, context: ServerContext): void {
  addAccountRoutes(api, context);
  addRecordRoutes(api, context);
  addFileRoutes(api, context);
  addPriceRoutes(api, context);
  addAssistantRoutes(api, context);
  addCertificateRoutes(api, context);
  addRenderRoutes(api, context);
  addPlanRoutes(api, context);
  addExportRoutes(api, context);
  addSupportRoutes(api, context);
}

/** The tasks that run by the clock, once across all server processes. */
export const CRONTAB = [
  '0 * * * * removeExpiredRows',
  '0 * * * * removeUnfinishedFiles',
  '* * * * * freeAbandonedJobs',
].join('\n');

export function featureTasks(context: ServerContext): TaskList {
  return {
    ...accountTasks(context),
    ...purgeTasks(context),
    ...renderTasks(context),
    ...supportTasks(context),
    freeAbandonedJobs: () => freeAbandonedJobs(context.db),
    removeUnfinishedFiles: () => context.fileStore.removeUnfinished?.(),
  };
}
