import { StartProjectUseCase } from '../../../features/projects';
import { FinishEstimateUseCase } from '../../../shared/application/FinishEstimateUseCase';
import { RECORDS } from '../../../shared/application/tokens';
import type { Provide } from '../Provide';

export function provideProjects(provide: Provide): void {
  provide(StartProjectUseCase, get => new StartProjectUseCase(get(RECORDS)));
  provide(
    FinishEstimateUseCase,
    get => new FinishEstimateUseCase(get(RECORDS)),
  );
}
