import type { Offer } from '@aplomb/core';
import { useMutation } from '@tanstack/react-query';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { USER_FILES } from '../../../shared/application/tokens';
import {
  Button,
  Caption,
  Card,
  Text,
  useFormatter,
  useService,
} from '../../../shared/ui';
import { UploadProgress } from '../../../shared/ui/files';

type Quote = Required<
  Pick<Offer, 'projectId' | 'fileKey' | 'fileName' | 'mimeType'>
>;

function QuoteButton({ projectId, fileKey, ...label }: Quote): ReactElement {
  const { t } = useTranslation();
  const files = useService(USER_FILES);
  const opening = useMutation({
    mutationFn: () => files.share(projectId, fileKey, label),
  });
  return (
    <>
      <UploadProgress fileKey={fileKey} />
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('offers.openQuote')}
        isBusy={opening.isPending}
        onPress={opening.mutate}
      />
    </>
  );
}

export function OfferDetails({
  offer,
  onEdit,
}: {
  offer: Offer;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { projectId, fileKey, fileName, mimeType, removedVatPercent } = offer;
  return (
    <Card className="gap-2.5 p-4">
      <Caption>{t('offers.dated', { date: format.date(offer.date) })}</Caption>
      {removedVatPercent ? (
        <Text size="sm" tone="muted">
          {t('offers.vatRemoved', {
            rate: format.percent(removedVatPercent / 100),
          })}
        </Text>
      ) : null}
      {offer.note ? (
        <Text selectable size="sm">
          {offer.note}
        </Text>
      ) : null}
      {fileKey && fileName && mimeType ? (
        <QuoteButton
          projectId={projectId}
          fileKey={fileKey}
          fileName={fileName}
          mimeType={mimeType}
        />
      ) : null}
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('offers.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}
