import {
  signUpRequestSchema,
  type SignUpRequest,
  type UserRole,
} from '@aplomb/core';
import type { z } from 'zod';
import {
  useCheckedForm,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { SignUpUseCase } from '../application/SignUpUseCase';

interface SignUpViewModel {
  form: CheckedForm<z.input<typeof signUpRequestSchema>, SignUpRequest>;
  role?: UserRole;
  chooseRole: (role: UserRole) => void;
  submit: () => void;
}

export function useSignUpScreen(): SignUpViewModel {
  const signUp = useService(SignUpUseCase);
  const form = useCheckedForm(signUpRequestSchema, {
    displayName: '',
    email: '',
    password: '',
    role: 'individual',
  });
  return {
    form,
    role: form.watch('role'),
    chooseRole: role => form.setValue('role', role),
    submit: form.submitWith(request => signUp.execute(request)),
  };
}
