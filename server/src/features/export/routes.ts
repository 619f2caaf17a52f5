import { exportReplySchema, exportRequestSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import { callerSignal } from '../../shared/http/callerSignal';
import type { ServerContext } from '../../shared/ServerContext';
import { createExport } from './createExport';

export function addExportRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/exports',
    {
      schema: {
        summary: 'Build an estimate or a bid sheet, as a PDF or a workbook',
        body: exportRequestSchema,
        response: { 200: exportReplySchema },
      },
    },
    ({ user, body }, reply) =>
      createExport(context, user, body, callerSignal(reply)),
  );
}
