import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader.
register();

const { runTask } = await import('./runTask.ts');
export default runTask;
