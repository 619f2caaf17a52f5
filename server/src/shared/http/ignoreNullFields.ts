import { z } from 'zod';
import type { Api } from './Api';

const fieldsSchema = z.record(z.string(), z.unknown());

/** Many clients post null for an optional field that they have no value for. */
export function ignoreNullFields(api: Api): void {
  api.addHook('preValidation', async request => {
    const fields =
      request.method === 'POST' && fieldsSchema.safeParse(request.body).data;
    if (fields) {
      request.body = Object.fromEntries(
        Object.entries(fields).filter(([, value]) => value !== null),
      );
    }
  });
}
