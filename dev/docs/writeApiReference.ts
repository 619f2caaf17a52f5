import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { apiReference } from './apiReference';
import { listRoutes } from './listRoutes';

const PAGE = fileURLToPath(new URL('../../docs/api.md', import.meta.url));

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const reference = await format(apiReference(await listRoutes()), {
  ...(await resolveConfig(PAGE)),
  filepath: PAGE,
});

if (!values.check) {
  await writeFile(PAGE, reference);
} else if (reference !== (await readFile(PAGE, 'utf8'))) {
  console.error('docs/api.md is out of date. Run npm run docs:api.');
  process.exitCode = 1;
}
