import { workNoteSchema, type PlansReply } from '@aplomb/core';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import {
  cacheKeys,
  SHOWN_INLINE,
  useCheckedForm,
  useFormatter,
  useOpenProject,
  useProjectRecords,
  useService,
  type CheckedForm,
} from '../../../shared/ui';
import { ReadPlansUseCase } from '../application/ReadPlansUseCase';

const noteFormSchema = z.object({ note: workNoteSchema });
type NoteFields = z.infer<typeof noteFormSchema>;

export interface PlanReadingViewModel {
  form: CheckedForm<NoteFields, NoteFields>;
  read: () => void;
  /** Also true on coming back to plans that are still being read. */
  isReading: boolean;
  /** The last reading had a note, and no model to act on it. */
  isNoteUnheeded: boolean;
  reply?: PlansReply;
}

export function usePlanReading(onRead: () => void): PlanReadingViewModel {
  const { language } = useFormatter();
  const { id: projectId } = useOpenProject();
  const lastNote = useProjectRecords('zone').find(
    zone => zone.nameOnPlan && zone.note,
  )?.note;
  const readPlans = useService(ReadPlansUseCase);
  const form = useCheckedForm(noteFormSchema, { note: lastNote ?? '' });
  const mutationKey = cacheKeys.planReading(projectId);

  const reading = useMutation({
    mutationKey,
    meta: SHOWN_INLINE,
    mutationFn: ({ note }: NoteFields) =>
      readPlans.execute({ projectId, note, language }),
    onSuccess: (_reply, fields) => {
      form.reset(fields);
      onRead();
    },
  });

  return {
    form,
    read: form.submitWith(reading.mutateAsync),
    isReading: useIsMutating({ mutationKey }) > 0,
    isNoteUnheeded:
      Boolean(reading.variables?.note) && reading.data?.isFromModel === false,
    reply: reading.data,
  };
}
