import { z } from 'zod';
import { roomSchema } from '../vocabulary';
import { projectChildSchema } from './base';

export const zoneSchema = projectChildSchema.extend({
  type: z.literal('zone'),
  ...roomSchema.shape,
  order: z.int(),
});
export type Zone = z.infer<typeof zoneSchema>;
