import { z } from 'zod';
import { projectChildSchema } from './base';

/** A suggestion that the user does not want to see again in this project. */
export const dismissalSchema = projectChildSchema.extend({
  type: z.literal('dismissal'),
  suggestionKey: z.string().min(1).max(300),
});
export type Dismissal = z.infer<typeof dismissalSchema>;
