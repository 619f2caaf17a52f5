import { signInRequestSchema, type SignInRequest } from '@aplomb/core';
import { SESSION } from '../../../shared/application/tokens';
import {
  useAppNavigation,
  useCheckedForm,
  useObserved,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { SignInUseCase } from '../application/SignInUseCase';

interface SignInViewModel {
  form: CheckedForm<SignInRequest, SignInRequest>;
  hasSessionExpired: boolean;
  submit: () => void;
  openSignUp: () => void;
  openReset: () => void;
}

export function useSignInScreen(): SignInViewModel {
  const navigation = useAppNavigation();
  const signIn = useService(SignInUseCase);
  const expiredEmail = useObserved(
    useService(SESSION),
    state => state.expiredEmail,
  );
  const form = useCheckedForm(signInRequestSchema, {
    email: expiredEmail ?? '',
    password: '',
  });
  return {
    form,
    hasSessionExpired: expiredEmail !== undefined,
    submit: form.submitWith(request => signIn.execute(request)),
    openSignUp: () => navigation.navigate('SignUp'),
    openReset: () =>
      navigation.navigate('ResetPassword', { email: form.getValues('email') }),
  };
}
