export { addSupportRoutes } from './routes';
export { supportTasks } from './tickets';
