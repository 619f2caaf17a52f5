import type { LineDraft, LineItem } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import { RECORDS } from '../../../shared/application/tokens';
import {
  useFormatter,
  useOpenProject,
  useService,
  useToast,
} from '../../../shared/ui';
import { AddLineUseCase } from '../application/AddLineUseCase';
import { EditLineUseCase } from '../application/EditLineUseCase';
import { useLineForm, type LineForm } from './useLineForm';
import { usePlacement, type Placement } from './usePlacement';

const BLANK_LINE: LineDraft = {
  label: '',
  description: '',
  quantity: 1,
  unit: 'unit',
  quality: 'standard',
  source: 'manual',
};

interface LineSheetViewModel {
  form: LineForm;
  placement: Placement;
  save: () => void;
  remove: () => void;
}

/** Edits `line`, or adds one if there is none. */
export function useLineSheet(
  line: LineItem | undefined,
  close: () => void,
): LineSheetViewModel {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const showToast = useToast();
  const project = useOpenProject();
  const records = useService(RECORDS);
  const addLine = useService(AddLineUseCase);
  const editLine = useService(EditLineUseCase);
  const form = useLineForm(line ?? BLANK_LINE);
  const placement = usePlacement(line);
  const [id] = useState(() => line?.id ?? randomId());

  const restoration = useMutation({
    mutationFn: () => records.edit(project.id, editor => editor.restore(id)),
  });
  const removal = useMutation({
    mutationFn: () => records.edit(project.id, editor => editor.remove(id)),
    onSuccess: () =>
      showToast({
        message: t('estimate.lineDeleted', { label: line?.label }),
        action: { label: t('common.undo'), onPress: restoration.mutate },
      }),
    onSettled: close,
  });

  async function save(changes: Partial<LineDraft>): Promise<void> {
    const { destination, trade, hasChanged } = placement;
    if (line) {
      await editLine.execute(
        line,
        hasChanged
          ? { changes: { ...changes, trade }, destination }
          : { changes },
        language,
      );
    } else {
      await addLine.execute(
        project.id,
        { id, line: { ...BLANK_LINE, ...changes, trade }, ...destination },
        language,
      );
    }
    close();
  }

  return { form, placement, save: form.saveWith(save), remove: removal.mutate };
}
