import { z } from 'zod';
import { fileKeySchema } from '../records';

export const certificateRequestSchema = z.object({ fileKey: fileKeySchema });
