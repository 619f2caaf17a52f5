import { resetRequestSchema, type ResetRequest } from '@aplomb/core';
import { useState } from 'react';
import type { z } from 'zod';
import {
  useCheckedForm,
  useFormatter,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { ResetPasswordUseCase } from '../application/ResetPasswordUseCase';

interface ResetPasswordViewModel {
  form: CheckedForm<z.input<typeof resetRequestSchema>, ResetRequest>;
  /** Set once a code is on its way. */
  sentRequest?: ResetRequest;
  requestCode: () => void;
  changeAddress: () => void;
}

export function useResetPasswordScreen(email: string): ResetPasswordViewModel {
  const resetPassword = useService(ResetPasswordUseCase);
  const { language } = useFormatter();
  const form = useCheckedForm(resetRequestSchema, { email, language });
  const [sentRequest, setSentRequest] = useState<ResetRequest>();
  return {
    form,
    sentRequest,
    requestCode: form.submitWith(async request => {
      await resetPassword.requestCode(request);
      setSentRequest(request);
    }),
    changeAddress: () => setSentRequest(undefined),
  };
}
