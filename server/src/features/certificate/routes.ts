import {
  certificateReplySchema,
  certificateRequestSchema,
  PDF_MIME_TYPE,
} from '@aplomb/core';
import { replyDeadline } from '../../shared/ai/replyDeadline';
import type { Api } from '../../shared/http/Api';
import { ApiError } from '../../shared/http/ApiError';
import { callerSignal } from '../../shared/http/callerSignal';
import type { ServerContext } from '../../shared/ServerContext';
import { readFileBytes, requireFile } from '../files';
import { analyseCertificate } from './analyseCertificate';

export function addCertificateRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/ai/certificate',
    {
      schema: {
        summary: 'Read an energy performance certificate',
        body: certificateRequestSchema,
        response: { 200: certificateReplySchema },
      },
    },
    async ({ user, body }, reply) => {
      const signal = callerSignal(reply);
      const deadline = replyDeadline();
      const file = await requireFile(context.db, user.id, body.fileKey);
      if (file.mimeType !== PDF_MIME_TYPE) {
        throw new ApiError('unsupported_file', 'A certificate must be a PDF.');
      }
      return analyseCertificate(context, {
        bytes: await readFileBytes(context, file),
        language: body.language,
        signal,
        deadline,
      });
    },
  );
}
