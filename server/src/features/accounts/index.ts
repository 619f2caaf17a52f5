export { addAccountRoutes } from './routes';
export { requireToken } from './requireToken';
