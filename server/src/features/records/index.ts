export {
  findRecord,
  listRecords,
  loadEstimateParts,
  requireProject,
} from './readRecords';
export { addRecordRoutes } from './routes';
export { writeRecords, type RecordWriter } from './writeRecords';
