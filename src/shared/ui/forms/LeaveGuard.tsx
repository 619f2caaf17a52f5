import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/Sheet';
import { useAppNavigation } from '../routes';
import { DiscardQuestion } from './DiscardQuestion';

/** Asks before the back button or gesture throws away what was typed on a screen. */
export function LeaveGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setLeaving(data.action));

  if (!leaving) {
    return null;
  }
  const stay = (): void => setLeaving(undefined);
  return (
    <Sheet title={t('common.notSaved')} onClose={stay}>
      <DiscardQuestion
        onDiscard={() => navigation.dispatch(leaving)}
        onKeep={stay}
      />
    </Sheet>
  );
}
