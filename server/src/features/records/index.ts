export {
  findRecord,
  listRecords,
  loadEstimateJson,
  loadEstimateParts,
  requireProject,
} from './readRecords';
export { addRecordRoutes } from './routes';
export { writeRecords, type RecordWriter } from './writeRecords';
