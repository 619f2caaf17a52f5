export { addPlanRoutes } from './routes';
