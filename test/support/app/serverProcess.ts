import { StandInAi } from '../../../dev/server/ai/StandInAi';
import { dropDatabase } from '../../../dev/server/database';
import { startServer } from '../../../server/src/app/startServer';
import { createTestDatabase } from '../server/testDatabase';
import { testServerOptions } from '../server/testServerOptions';

// The server that the screen tests call. It runs apart, because Jest cannot load its libraries.

const databaseUrl = await createTestDatabase();
const server = await startServer({
  ...testServerOptions(databaseUrl),
  ai: new StandInAi(),
});

process.once('disconnect', async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
  process.exit();
});
process.send?.({ TEST_API_URL: server.url });
