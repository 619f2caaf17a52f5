import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/ui';

type Undo = () => Promise<unknown>;

/** Says what was done, and offers to undo it. An Undo that fails shows why. */
export function useUndoToast(): (message: string, undo: Undo) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const undoing = useMutation({ mutationFn: (undo: Undo) => undo() });
  return (message, undo) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => undoing.mutate(undo) },
    });
}
