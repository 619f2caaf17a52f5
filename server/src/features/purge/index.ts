export { purgeTasks } from './purgeProject';
