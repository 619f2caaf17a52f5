import { BYTES_PER_MB, maxBytesFor, PDF_MIME_TYPE } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../application/fileRefusal';
import type { DocumentRequest } from '../../application/ports/DocumentChooser';
import type { PickedFile } from '../../application/ports/PickedFile';
import { DEVICE } from '../../application/tokens';
import { errorMessage, SHOWN_INLINE } from '../errorMessage';
import { useService } from '../hooks/useService';

interface Options {
  accept: DocumentRequest['accept'];
  /** How many more files there is room for. */
  maxCount?: number;
  /** Gets the files that are within the limits, if there is at least one. */
  onPicked: (files: [PickedFile, ...PickedFile[]]) => void;
}

interface DocumentChoice {
  choose: () => void;
  isChoosing: boolean;
  /** A line for each file of the last choice that was left out, with its name and the limit. */
  problem?: string;
}

function explainRefusal(
  file: PickedFile,
  accept: Options['accept'],
  t: TFunction,
): string | undefined {
  const { name, mimeType, byteCount } = file;
  if (accept === 'pdf' && mimeType !== PDF_MIME_TYPE) {
    return t('files.refused.notPdf', { name });
  }
  const refusal = refusalOf(file);
  return (
    refusal &&
    t(`files.refused.${refusal}`, {
      name,
      // Rounded up, so that a file just past the limit does not read as within it.
      size: Math.ceil((byteCount / BYTES_PER_MB) * 10) / 10,
      limit: (maxBytesFor(mimeType) ?? 0) / BYTES_PER_MB,
    })
  );
}

export function useDocumentChooser({
  accept,
  maxCount = 1,
  onPicked,
}: Options): DocumentChoice {
  const { t } = useTranslation();
  const { documents } = useService(DEVICE);

  const choice = useMutation({
    mutationFn: async () => {
      const files = await documents.choose({
        accept,
        isMultiple: maxCount > 1,
      });
      const fit = files.filter(file => !explainRefusal(file, accept, t));
      const problems = [
        ...files.flatMap(file => explainRefusal(file, accept, t) ?? []),
        ...fit
          .slice(maxCount)
          .map(({ name }) =>
            t('files.refused.noRoom', { name, count: maxCount }),
          ),
      ];
      return { taken: fit.slice(0, maxCount), problems };
    },
    onSuccess: ({ taken: [first, ...others] }) => {
      if (first) {
        onPicked([first, ...others]);
      }
    },
    meta: SHOWN_INLINE,
  });

  return {
    choose: () => choice.mutate(),
    isChoosing: choice.isPending,
    problem: choice.error
      ? errorMessage(choice.error, t)
      : choice.data?.problems.join('\n') || undefined,
  };
}
