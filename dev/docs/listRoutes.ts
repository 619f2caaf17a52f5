import { drizzle } from 'drizzle-orm/node-postgres';
import type { RouteOptions } from 'fastify';
import { addRoutes, createApi } from '../../server/src/app/api';
import { passwordAuthenticator } from '../../server/src/features/accounts';
import { loadPriceBook } from '../../server/src/features/prices';
import type { Queryable } from '../../server/src/shared/database/openDatabase';
import type { ServerContext } from '../../server/src/shared/ServerContext';

/** The routes that the server registers. None is called, so no database is needed. */
export async function listRoutes(): Promise<RouteOptions[]> {
  const api = createApi({ log: { level: 'silent' } });
  const routes: RouteOptions[] = [];
  api.addHook('onRoute', route => {
    routes.push(route);
  });
  const db: Queryable = drizzle.mock();
  const context = { db, priceBook: loadPriceBook() } as ServerContext;
  await addRoutes(api, context, passwordAuthenticator(db));
  await api.ready();
  await api.close();
  return routes.filter(route => route.method !== 'HEAD');
}
