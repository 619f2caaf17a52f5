import {
  AcceptSuggestionUseCase,
  AddLineUseCase,
  AddRoomUseCase,
  DeleteGroupUseCase,
  DeleteLineUseCase,
  DescribeSiteUseCase,
  DismissFindingUseCase,
  EditLineUseCase,
  SetQualityOfAllUseCase,
} from '../../../features/estimate';
import { RECORDS } from '../../../shared/application/tokens';
import type { Provide } from '../Provide';

export function provideEstimate(provide: Provide): void {
  provide(AddLineUseCase, get => new AddLineUseCase(get(RECORDS)));
  provide(
    AcceptSuggestionUseCase,
    get => new AcceptSuggestionUseCase(get(RECORDS)),
  );
  provide(AddRoomUseCase, get => new AddRoomUseCase(get(RECORDS)));
  provide(DeleteGroupUseCase, get => new DeleteGroupUseCase(get(RECORDS)));
  provide(DeleteLineUseCase, get => new DeleteLineUseCase(get(RECORDS)));
  provide(
    DismissFindingUseCase,
    get => new DismissFindingUseCase(get(RECORDS)),
  );
  provide(DescribeSiteUseCase, get => new DescribeSiteUseCase(get(RECORDS)));
  provide(EditLineUseCase, get => new EditLineUseCase(get(RECORDS)));
  provide(
    SetQualityOfAllUseCase,
    get => new SetQualityOfAllUseCase(get(RECORDS)),
  );
}
