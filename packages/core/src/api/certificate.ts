import { z } from 'zod';
import {
  certificateReadingSchema,
  energyClassSchema,
  fileKeySchema,
} from '../records';
import { languageSchema } from '../vocabulary';

export const certificateRequestSchema = z.object({
  fileKey: fileKeySchema,
  language: languageSchema.default('en'),
});
export type CertificateRequest = z.input<typeof certificateRequestSchema>;

/** There is no reply without a label: the call is refused instead. */
export const certificateReplySchema = certificateReadingSchema.extend({
  label: energyClassSchema,
});
export type CertificateReply = z.infer<typeof certificateReplySchema>;
