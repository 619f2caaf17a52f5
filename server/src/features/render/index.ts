export { addRenderRoutes } from './routes';
export { renderTasks } from './runRender';
