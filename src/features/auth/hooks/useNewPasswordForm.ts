import {
  resetConfirmationSchema,
  type ResetConfirmation,
  type ResetRequest,
} from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  useCheckedForm,
  useService,
  useToast,
  type CheckedForm,
} from '../../../shared/ui';
import { ResetPasswordUseCase } from '../application/ResetPasswordUseCase';

interface NewPasswordViewModel {
  form: CheckedForm<ResetConfirmation, ResetConfirmation>;
  isResending: boolean;
  submit: () => void;
  resend: () => void;
}

export function useNewPasswordForm(
  request: ResetRequest,
): NewPasswordViewModel {
  const { t } = useTranslation();
  const toast = useToast();
  const resetPassword = useService(ResetPasswordUseCase);
  const form = useCheckedForm(resetConfirmationSchema, {
    email: request.email,
    code: '',
    password: '',
  });
  const resending = useMutation({
    mutationFn: () => resetPassword.requestCode(request),
    onSuccess: () => {
      form.resetField('code');
      toast({ message: t('auth.reset.resent') });
    },
  });
  return {
    form,
    isResending: resending.isPending,
    submit: form.submitWith(confirmation =>
      resetPassword.execute(confirmation),
    ),
    resend: resending.mutate,
  };
}
