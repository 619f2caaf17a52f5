import {
  BookSearch,
  describeReplySchema,
  describeRequestSchema,
  plansReplySchema,
  plansRequestSchema,
} from '@aplomb/core';
import { OptionalModel } from '../../shared/ai/OptionalModel';
import { replyDeadline } from '../../shared/ai/replyDeadline';
import type { Api } from '../../shared/http/Api';
import { callerSignal } from '../../shared/http/callerSignal';
import type { ServerContext } from '../../shared/ServerContext';
import { requireFile } from '../files';
import { requireProject } from '../records';
import { describePackage } from './descriptions/describePackage';
import { loadBrief } from './descriptions/loadBrief';
import { readPlanFiles } from './readPlanFiles';
import { proposeStructure } from './structure/proposeStructure';

export function addPlanRoutes(api: Api, context: ServerContext): void {
  const { db, ai, priceBook } = context;
  const search = new BookSearch(priceBook);

  api.post(
    '/ai/plans',
    {
      schema: {
        summary: 'Propose zones and work packages from plans',
        body: plansRequestSchema,
        response: { 200: plansReplySchema },
      },
    },
    async ({ user, body }, reply) => {
      const signal = callerSignal(reply);
      const deadline = replyDeadline();
      await requireProject(db, user.id, body.projectId);
      const stored = await Promise.all(
        [...new Set(body.fileKeys)].map(key => requireFile(db, user.id, key)),
      );
      const { files, ...plans } = await readPlanFiles(context, stored, {
        signal,
        deadline,
      });
      const model = new OptionalModel(context, signal, deadline);
      return {
        files,
        ...(await proposeStructure(model, priceBook, { ...plans, ...body })),
      };
    },
  );

  api.post(
    '/ai/describe',
    {
      schema: {
        summary: 'Describe an approved work package and take off its items',
        body: describeRequestSchema,
        response: { 200: describeReplySchema },
      },
    },
    async ({ user, body }, reply) => {
      const signal = callerSignal(reply);
      const brief = await loadBrief(context, user.id, body);
      return describePackage(brief, { ai, search, signal });
    },
  );
}
