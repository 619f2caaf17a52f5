import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useService } from '../../../shared/ui';
import { SignOutUseCase } from '../application/SignOutUseCase';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const useCase = useService(SignOutUseCase);
  const signOut = useMutation({
    mutationFn: (shouldDiscardUnsent: boolean) =>
      useCase.execute({ shouldDiscardUnsent }),
  });
  const unsentCount = signOut.data ?? 0;
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut')}
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate(false)}
      />
      {unsentCount > 0 && (
        <ConfirmSheet
          isDestructive
          title={t('settings.unsent.title')}
          message={t('settings.unsent.message', { count: unsentCount })}
          confirmLabel={t('settings.unsent.confirm')}
          onConfirm={() => signOut.mutate(true)}
          onClose={signOut.reset}
        />
      )}
    </>
  );
}
