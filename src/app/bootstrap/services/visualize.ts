import {
  AddVersionUseCase,
  DeleteVersionUseCase,
  MakeCoverUseCase,
  RenderApi,
  SendVersionUseCase,
} from '../../../features/visualize';
import {
  RECORDS,
  SYNCHRONIZER,
  USER_FILES,
} from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { Provide } from '../Provide';

export function provideVisualize(provide: Provide): void {
  provide(
    AddVersionUseCase,
    get => new AddVersionUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    SendVersionUseCase,
    get =>
      new SendVersionUseCase(
        get(USER_FILES),
        get(SYNCHRONIZER),
        new RenderApi(get(ApiClient)),
      ),
  );
  provide(
    DeleteVersionUseCase,
    get => new DeleteVersionUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    MakeCoverUseCase,
    get => new MakeCoverUseCase(get(RECORDS), get(USER_FILES)),
  );
}
