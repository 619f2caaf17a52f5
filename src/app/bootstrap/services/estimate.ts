import {
  AddLineUseCase,
  EditLineUseCase,
  SetQualityOfAllUseCase,
} from '../../../features/estimate';
import { RECORDS } from '../../../shared/application/tokens';
import type { Provide } from '../Provide';

export function provideEstimate(provide: Provide): void {
  provide(AddLineUseCase, get => new AddLineUseCase(get(RECORDS)));
  provide(EditLineUseCase, get => new EditLineUseCase(get(RECORDS)));
  provide(
    SetQualityOfAllUseCase,
    get => new SetQualityOfAllUseCase(get(RECORDS)),
  );
}
