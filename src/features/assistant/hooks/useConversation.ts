import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORDS } from '../../../shared/application/tokens';
import {
  cacheKeys,
  SHOWN_INLINE,
  useFormatter,
  useService,
  type ChatSeed,
} from '../../../shared/ui';
import { useUndoToast } from '../../estimate';
import { FetchReplyUseCase } from '../application/FetchReplyUseCase';
import {
  PostMessageUseCase,
  type OutgoingMessage,
} from '../application/PostMessageUseCase';

interface Turn {
  /** Absent on Retry. */
  message?: OutgoingMessage;
  onPosted?: () => void;
}

export interface Conversation {
  /** Also true on coming back to a thread whose reply is still on its way. */
  isWaiting: boolean;
  error: unknown;
  /** Calls `onPosted` once the message is safely stored. */
  send: (text: string, onPosted?: () => void) => void;
  retry: () => void;
  /** Deletes an unanswered message, which would otherwise go to the model again with each later one. */
  withdraw: (messageId: string) => void;
}

export function useConversation(
  projectId: string,
  seed?: ChatSeed,
): Conversation {
  const { language, unitSystem } = useFormatter();
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const records = useService(RECORDS);
  const queries = useQueryClient();
  const postMessage = useService(PostMessageUseCase);
  const fetchReply = useService(FetchReplyUseCase);
  const mutationKey = cacheKeys.assistantReply(projectId);

  const { mutate, error, reset } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    meta: SHOWN_INLINE,
    mutationFn: async ({ message, onPosted }: Turn) => {
      if (message) {
        await postMessage.execute(projectId, message);
        onPosted?.();
      }
      await fetchReply.execute(projectId, language, unitSystem);
    },
  });

  const withdrawal = useMutation({
    mutationFn: (id: string) =>
      records.edit(projectId, editor => editor.remove(id)),
    onSuccess: (_nothing, id) => {
      reset();
      offerUndo(t('assistant.withdrawn'), () =>
        records.edit(projectId, editor => editor.restore(id)),
      );
    },
  });

  useEffect(() => {
    if (seed) {
      mutate({ message: seed });
    }
  }, [seed, mutate]);

  function takeTurn(turn: Turn): void {
    // A double tap lands before the button has rendered as disabled.
    if (queries.isMutating({ mutationKey }) === 0) {
      mutate(turn);
    }
  }

  return {
    isWaiting: useIsMutating({ mutationKey }) > 0,
    error,
    send: (text, onPosted) => takeTurn({ message: { text }, onPosted }),
    retry: () => takeTurn({}),
    withdraw: withdrawal.mutate,
  };
}
