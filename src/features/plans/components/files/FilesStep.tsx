import { LIMITS } from '@aplomb/core';
import Camera from 'lucide-react-native/icons/camera';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  FormField,
  Notice,
  ScreenScroll,
} from '../../../../shared/ui';
import { PhotoSheet } from '../../../../shared/ui/files';
import { usePlanFiles } from '../../hooks/usePlanFiles';
import type { PlanReadingViewModel } from '../../hooks/usePlanReading';
import { PlanFileCard } from './PlanFileCard';

export function FilesStep({
  reading,
}: {
  reading: PlanReadingViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const plans = usePlanFiles();
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const { isReading, form } = reading;
  const isEmpty = plans.files.length === 0;
  const limit = LIMITS.planFiles;

  const waysToAdd = plans.isFull ? (
    <Notice
      tone="muted"
      icon={Info}
      message={t('plans.files.full', { limit })}
    />
  ) : (
    <ButtonRow>
      <Button
        variant={isEmpty ? 'primary' : 'dashed'}
        icon={FilePlus}
        label={t('plans.files.add')}
        isDisabled={isReading}
        isBusy={plans.isAdding}
        onPress={plans.choose}
      />
      <Button
        variant={isEmpty ? 'secondary' : 'dashed'}
        icon={Camera}
        label={t('plans.files.addPhoto')}
        isDisabled={isReading || plans.isAdding}
        onPress={() => setIsTakingPhoto(true)}
      />
    </ButtonRow>
  );

  return (
    <ScreenScroll>
      {plans.files.map(file => (
        <PlanFileCard
          key={file.id}
          file={file}
          isReading={isReading}
          onRemove={() => plans.remove(file)}
        />
      ))}
      {plans.problem ? <Notice message={plans.problem} /> : null}
      {isEmpty ? (
        <EmptyState
          icon={DraftingCompass}
          title={t('plans.files.emptyTitle')}
          message={t('plans.files.emptyMessage', { limit })}
        >
          {waysToAdd}
        </EmptyState>
      ) : (
        <>
          {waysToAdd}
          <FormField
            control={form.control}
            name="note"
            label={t('plans.note')}
            placeholder={t('plans.files.noteExample')}
            readOnly={isReading}
            multiline
            textAlignVertical="top"
            className="min-h-24"
          />
        </>
      )}
      {isTakingPhoto && (
        <PhotoSheet
          title={t('plans.files.addPhoto')}
          onPicked={photo => plans.add([photo])}
          onClose={() => setIsTakingPhoto(false)}
        />
      )}
    </ScreenScroll>
  );
}
