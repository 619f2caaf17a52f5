import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  Notice,
  Sheet,
  Text,
} from '../../../shared/ui';
import { useSetAsideSheet, type ListedChange } from '../hooks/useSetAsideSheet';
import { SetAsideCard } from './SetAsideCard';

/** A full project can refuse thousands of lines, all for one reason. */
const MOST_CARDS = 20;

export function SetAsideSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useSetAsideSheet(onClose);
  const [toDiscard, setToDiscard] = useState<ListedChange[]>();
  const changes = toDiscard ?? sheet.changes;
  const step = toDiscard ? 'confirm' : 'list';
  const count = changes.length;

  function confirmDiscard(): void {
    sheet.discard(changes.map(change => change.record));
    setToDiscard(undefined);
  }

  const footer = toDiscard ? (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('sync.confirm.keep')}
        onPress={() => setToDiscard(undefined)}
      />
      <Button
        variant="destructive"
        label={t('common.discard')}
        onPress={confirmDiscard}
      />
    </ButtonRow>
  ) : (
    <>
      <ErrorNotice error={sheet.error} />
      {sheet.isRefusedAgain && <Notice message={t('sync.refusedAgain')} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('sync.discardAll', { count })}
          isDisabled={sheet.isRetrying}
          onPress={() => setToDiscard(changes)}
        />
        <Button
          label={t('common.retry')}
          isBusy={sheet.isRetrying}
          onPress={sheet.retry}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t(`sync.${step}.title`, { count })}
      onClose={onClose}
      footer={footer}
    >
      <Text tone="muted">{t(`sync.${step}.message`, { count })}</Text>
      {changes.slice(0, MOST_CARDS).map(change => (
        <SetAsideCard
          key={change.record.id}
          change={change}
          onDiscard={
            toDiscard || count === 1 ? undefined : () => setToDiscard([change])
          }
        />
      ))}
      {count > MOST_CARDS && (
        <Text size="sm" tone="muted" className="text-center">
          {t('sync.more', { count: count - MOST_CARDS })}
        </Text>
      )}
    </Sheet>
  );
}
