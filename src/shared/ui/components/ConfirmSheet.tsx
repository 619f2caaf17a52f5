import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
