import type { Rendering } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useService } from '../../../shared/ui';
import { DeleteVersionUseCase } from '../application/DeleteVersionUseCase';

export function DeleteVersionButton({
  version,
}: {
  version: Rendering;
}): ReactElement {
  const { t } = useTranslation();
  const deleteVersion = useService(DeleteVersionUseCase);
  const [isAsking, setIsAsking] = useState(false);
  const stopAsking = (): void => setIsAsking(false);
  const deletion = useMutation({
    mutationFn: () => deleteVersion.execute(version),
    onMutate: stopAsking,
  });
  return (
    <>
      <Button
        variant="destructive"
        label={t('visualize.delete.action')}
        onPress={() => setIsAsking(true)}
      />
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
