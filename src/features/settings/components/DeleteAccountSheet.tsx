import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, SHOWN_INLINE, useService } from '../../../shared/ui';
import { DeleteAccountUseCase } from '../application/DeleteAccountUseCase';

interface Props {
  email: string;
  onClose: () => void;
}

export function DeleteAccountSheet({ email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useService(DeleteAccountUseCase);
  const deletion = useMutation({
    mutationFn: () => deleteAccount.execute(),
    meta: SHOWN_INLINE,
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message', { email })}
      confirmLabel={t('settings.deletion.confirm')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
