import {
  DuplicateProjectUseCase,
  ReviseProjectUseCase,
  StartProjectUseCase,
} from '../../../features/projects';
import { FinishEstimateUseCase } from '../../../shared/application/FinishEstimateUseCase';
import { RECORDS, USER_FILES } from '../../../shared/application/tokens';
import type { Provide } from '../Provide';

export function provideProjects(provide: Provide): void {
  provide(
    StartProjectUseCase,
    get => new StartProjectUseCase(get(RECORDS), get(ReviseProjectUseCase)),
  );
  provide(
    ReviseProjectUseCase,
    get => new ReviseProjectUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    DuplicateProjectUseCase,
    get => new DuplicateProjectUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    FinishEstimateUseCase,
    get => new FinishEstimateUseCase(get(RECORDS)),
  );
}
