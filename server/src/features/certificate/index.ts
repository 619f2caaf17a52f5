export { addCertificateRoutes } from './routes';
