import {
  AddPlanFilesUseCase,
  ApprovePackagesUseCase,
  EditDescriptionUseCase,
  MoveNodeUseCase,
  PlansApi,
  PriceItemsUseCase,
  ReadPlansUseCase,
  RemovePlanFileUseCase,
  SavePackageUseCase,
  SaveZoneUseCase,
  WriteDescriptionsUseCase,
} from '../../../features/plans';
import { LoadPricingContextUseCase } from '../../../features/prices';
import {
  RECORDS,
  SYNCHRONIZER,
  USER_FILES,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { Provide } from '../Provide';

export function providePlans(provide: Provide): void {
  provide(PlansApi, get => new PlansApi(get(ApiClient)));
  provide(
    AddPlanFilesUseCase,
    get => new AddPlanFilesUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    RemovePlanFileUseCase,
    get => new RemovePlanFileUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    ReadPlansUseCase,
    get =>
      new ReadPlansUseCase(
        get(RECORDS),
        get(SYNCHRONIZER),
        get(USER_FILES),
        get(PlansApi),
      ),
  );
  provide(SaveZoneUseCase, get => new SaveZoneUseCase(get(RECORDS)));
  provide(SavePackageUseCase, get => new SavePackageUseCase(get(RECORDS)));
  provide(MoveNodeUseCase, get => new MoveNodeUseCase(get(RECORDS)));
  provide(
    ApprovePackagesUseCase,
    get => new ApprovePackagesUseCase(get(RECORDS)),
  );
  provide(
    WriteDescriptionsUseCase,
    get =>
      new WriteDescriptionsUseCase(
        get(RECORDS),
        get(SYNCHRONIZER),
        get(PlansApi),
      ),
  );
  provide(
    EditDescriptionUseCase,
    get => new EditDescriptionUseCase(get(RECORDS)),
  );
  provide(
    PriceItemsUseCase,
    get => new PriceItemsUseCase(get(RECORDS), get(LoadPricingContextUseCase)),
  );
}
