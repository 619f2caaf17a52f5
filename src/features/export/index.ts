export { ShareExportUseCase } from './application/ShareExportUseCase';
export { BidSheetExport } from './components/BidSheetExport';
export { ExportButtons } from './components/ExportButtons';
export { ExportApi } from './infrastructure/ExportApi';
export { exportStrings } from './locales/strings';
