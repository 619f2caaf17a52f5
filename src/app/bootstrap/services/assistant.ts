import {
  AcceptProposalsUseCase,
  ChatApi,
  FetchReplyUseCase,
  PostMessageUseCase,
  ReconsiderProposalUseCase,
  RejectProposalUseCase,
} from '../../../features/assistant';
import { DescribeSiteUseCase } from '../../../features/estimate';
import { RECORDS, SYNCHRONIZER } from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { Provide } from '../Provide';

export function provideAssistant(provide: Provide): void {
  provide(PostMessageUseCase, get => new PostMessageUseCase(get(RECORDS)));
  provide(
    FetchReplyUseCase,
    get =>
      new FetchReplyUseCase(
        get(RECORDS),
        get(SYNCHRONIZER),
        new ChatApi(get(ApiClient)),
        get(DescribeSiteUseCase),
      ),
  );
  provide(
    AcceptProposalsUseCase,
    get => new AcceptProposalsUseCase(get(RECORDS)),
  );
  provide(
    RejectProposalUseCase,
    get => new RejectProposalUseCase(get(RECORDS)),
  );
  provide(
    ReconsiderProposalUseCase,
    get => new ReconsiderProposalUseCase(get(RECORDS)),
  );
}
