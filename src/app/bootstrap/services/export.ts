import { ExportApi, ShareExportUseCase } from '../../../features/export';
import { FinishEstimateUseCase } from '../../../shared/application/FinishEstimateUseCase';
import {
  RECORDS,
  SYNCHRONIZER,
  USER_FILES,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { Provide } from '../Provide';

export function provideExport(provide: Provide): void {
  provide(
    ShareExportUseCase,
    get =>
      new ShareExportUseCase(
        get(RECORDS),
        get(SYNCHRONIZER),
        new ExportApi(get(ApiClient)),
        get(USER_FILES),
        get(FinishEstimateUseCase),
      ),
  );
}
