import { isPriced, type LineDraft, type LineItem } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import { useFormatter, useOpenProject, useService } from '../../../shared/ui';
import { AddLineUseCase } from '../application/AddLineUseCase';
import { DeleteLineUseCase } from '../application/DeleteLineUseCase';
import { EditLineUseCase } from '../application/EditLineUseCase';
import { useLineForm, type LineForm } from './useLineForm';
import { usePlacement, type Placement } from './usePlacement';
import { useUndoToast } from './useUndoToast';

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
  const offerUndo = useUndoToast();
  const project = useOpenProject();
  const deleteLine = useService(DeleteLineUseCase);
  const addLine = useService(AddLineUseCase);
  const editLine = useService(EditLineUseCase);
  const isPriceRequired = !line || isPriced(line);
  const form = useLineForm(line ?? BLANK_LINE, isPriceRequired);
  const placement = usePlacement(line);
  const [id] = useState(() => line?.id ?? randomId());

  const removal = useMutation({
    mutationFn: () => deleteLine.execute(project.id, id),
    onSuccess: () =>
      offerUndo(t('estimate.lineDeleted', { label: line?.label }), () =>
        deleteLine.undo(project.id, id),
      ),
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
