import { StartProjectUseCase } from '../../../features/projects';
import { RECORDS } from '../../../shared/application/tokens';
import type { Provide } from '../Provide';

export function provideProjects(provide: Provide): void {
  provide(StartProjectUseCase, get => new StartProjectUseCase(get(RECORDS)));
}
