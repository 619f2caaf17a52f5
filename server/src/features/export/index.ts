export { addExportRoutes } from './routes';
