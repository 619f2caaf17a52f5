export { addAssistantRoutes } from './routes';
