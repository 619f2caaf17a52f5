import { DeleteOfferUseCase, SaveOfferUseCase } from '../../../features/offers';
import { RECORDS, USER_FILES } from '../../../shared/application/tokens';
import type { Provide } from '../Provide';

export function provideOffers(provide: Provide): void {
  provide(
    SaveOfferUseCase,
    get => new SaveOfferUseCase(get(RECORDS), get(USER_FILES)),
  );
  provide(
    DeleteOfferUseCase,
    get => new DeleteOfferUseCase(get(RECORDS), get(USER_FILES)),
  );
}
