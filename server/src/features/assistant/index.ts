export { addAssistantRoutes } from './routes';
export { displacedCodes } from './work/roomParts';
