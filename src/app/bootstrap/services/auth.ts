import {
  AuthApi,
  ExpireSessionUseCase,
  ResetPasswordUseCase,
  SignInUseCase,
  SignUpUseCase,
} from '../../../features/auth';
import { SESSION } from '../../../shared/application/tokens';
import { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { Provide } from '../Provide';

export function provideAuth(provide: Provide): void {
  provide(AuthApi, get => new AuthApi(get(ApiClient)));
  provide(SignInUseCase, get => new SignInUseCase(get(AuthApi), get(SESSION)));
  provide(SignUpUseCase, get => new SignUpUseCase(get(AuthApi), get(SESSION)));
  provide(
    ResetPasswordUseCase,
    get => new ResetPasswordUseCase(get(AuthApi), get(SESSION)),
  );
  provide(ExpireSessionUseCase, get => new ExpireSessionUseCase(get(SESSION)));
}
