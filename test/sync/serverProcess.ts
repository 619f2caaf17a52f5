import { startServer } from '../../server/src/app/startServer';
import { testServerOptions } from '../support/server/testServerOptions';

const [databaseUrl = ''] = process.argv.slice(2);
const server = await startServer(testServerOptions(databaseUrl));

process.once('disconnect', () => process.exit());
process.send?.(server.url);
