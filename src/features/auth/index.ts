export { ExpireSessionUseCase } from './application/ExpireSessionUseCase';
export { SignInUseCase } from './application/SignInUseCase';
export { SignUpUseCase } from './application/SignUpUseCase';
export { AuthApi } from './infrastructure/AuthApi';
export { authStrings } from './locales/strings';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
