import {
  findMyPrice,
  findService,
  priceAt,
  QUALITIES,
  type LineDraft,
  type Priced,
} from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Notice,
  SHOWN_INLINE,
  useService,
} from '../../../shared/ui';
import { SaveMyPriceUseCase } from '../application/SaveMyPriceUseCase';
import { usePricing } from '../hooks/usePricing';

/** Keeps a line's prices as the user's own, if it is a service of the book in the book's unit. */
export function SaveAsMyPrice({
  line,
}: {
  line: Priced<LineDraft>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { context } = usePricing();
  const saveMyPrice = useService(SaveMyPriceUseCase);
  const saving = useMutation({
    mutationFn: (code: string) => saveMyPrice.execute(code, line),
    meta: SHOWN_INLINE,
  });

  const service = context && findService(context.book, line.serviceCode ?? '');
  if (!context || service?.unit !== line.unit) {
    return null;
  }
  const myPrice = findMyPrice(service.code, context.myPrices);
  const isSaved = QUALITIES.every(
    level => myPrice && priceAt(myPrice, level) === priceAt(line, level),
  );
  if (isSaved) {
    return (
      <Notice
        tone="success"
        icon={BookmarkCheck}
        message={t('prices.mine.saved')}
      />
    );
  }
  return (
    <>
      <Button
        variant="dashed"
        size="sm"
        icon={Bookmark}
        label={t('prices.mine.saveFromLine')}
        onPress={() => saving.mutate(service.code)}
      />
      <ErrorNotice error={saving.error} />
    </>
  );
}
