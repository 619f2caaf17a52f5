import type { LineDraft } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../shared/ui';
import { useLineForm } from '../hooks/useLineForm';
import { LineFields } from './LineFields';
import { LineFormFooter } from './LineFormFooter';

interface Props {
  line: LineDraft;
  title?: string;
  saveLabel: string;
  onSave: (changes: Partial<LineDraft>) => Promise<void>;
  onClose: () => void;
}

/** Edits a line that is not in the estimate yet. */
export function DraftLineSheet({
  line,
  title,
  saveLabel,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useLineForm(line);
  const footer = (
    <LineFormFooter form={form}>
      <Button label={saveLabel} onPress={form.saveWith(onSave)} />
    </LineFormFooter>
  );
  return (
    <Sheet
      title={title ?? t('estimate.editLine')}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <LineFields form={form} />
    </Sheet>
  );
}
