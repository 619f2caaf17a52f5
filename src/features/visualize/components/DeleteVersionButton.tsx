import type { Rendering } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, IconRow, useService } from '../../../shared/ui';
import { DeleteVersionUseCase } from '../application/DeleteVersionUseCase';

export function DeleteVersionButton({
  version,
  isInMenu = false,
}: {
  version: Rendering;
  isInMenu?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const deleteVersion = useService(DeleteVersionUseCase);
  const [isAsking, setIsAsking] = useState(false);
  const ask = (): void => setIsAsking(true);
  const stopAsking = (): void => setIsAsking(false);
  const deletion = useMutation({
    mutationFn: () => deleteVersion.execute(version),
    onMutate: stopAsking,
  });
  const label = t('visualize.delete.action');
  return (
    <>
      {isInMenu ? (
        <IconRow icon={Trash} tone="destructive" title={label} onPress={ask} />
      ) : (
        <Button variant="destructive" label={label} onPress={ask} />
      )}
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('visualize.delete.title', { version: version.version })}
          message={t('visualize.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deletion.mutate}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
