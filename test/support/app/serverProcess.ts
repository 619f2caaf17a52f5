import Fastify from 'fastify';
import { StandInAi } from '../../../dev/server/ai/StandInAi';
import { dropDatabase } from '../../../dev/server/database';
import { startServer } from '../../../server/src/app/startServer';
import { Outbox } from '../server/Outbox';
import { createTestDatabase } from '../server/testDatabase';
import { testServerOptions } from '../server/testServerOptions';

// The server that the screen tests call. It runs apart, because Jest cannot load its libraries.

const databaseUrl = await createTestDatabase();
const outbox = new Outbox();
const server = await startServer({
  ...testServerOptions(databaseUrl),
  ai: new StandInAi(),
  mailer: outbox,
});
const mailUrl = await Fastify()
  .get<{ Params: { email: string } }>('/:email', ({ params }) =>
    outbox.about(params.email),
  )
  .listen({ host: '127.0.0.1', port: 0 });

process.once('disconnect', async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
  process.exit();
});
process.send?.({ TEST_API_URL: server.url, TEST_MAIL_URL: mailUrl });
