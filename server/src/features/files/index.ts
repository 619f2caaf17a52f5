export {
  readFileBytes,
  removeFiles,
  requireFile,
  saveFile,
  type ProjectFile,
} from './projectFiles';
export { addFileRoutes } from './routes';
