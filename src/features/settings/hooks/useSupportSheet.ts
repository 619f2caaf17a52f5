import { supportRequestSchema, type SupportRequest } from '@aplomb/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import {
  useCheckedForm,
  useService,
  useToast,
  type CheckedForm,
} from '../../../shared/ui';
import { ContactSupportUseCase } from '../application/ContactSupportUseCase';

interface SupportSheetViewModel {
  form: CheckedForm<SupportRequest, SupportRequest>;
  send: () => void;
}

export function useSupportSheet(onSent: () => void): SupportSheetViewModel {
  const { t } = useTranslation();
  const toast = useToast();
  const contactSupport = useService(ContactSupportUseCase);
  const [draftId] = useState(() => randomId());
  const form = useCheckedForm(supportRequestSchema, {
    subject: '',
    message: '',
  });
  return {
    form,
    send: form.submitWith(async ticket => {
      await contactSupport.execute(draftId, ticket);
      onSent();
      toast({ message: t('settings.support.sent') });
    }),
  };
}
