import BookOpen from 'lucide-react-native/icons/book-open';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconRow,
  LoadingState,
  Sheet,
  useAppNavigation,
  useOpenProject,
} from '../../../../shared/ui';
import { usePricing } from '../../../prices';
import { LineSheet } from '../LineSheet';
import { BookPicker } from './BookPicker';

/** The three ways to add work. */
export function AddSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const { context, loading } = usePricing(project);
  const [step, setStep] = useState<'menu' | 'book' | 'blank'>('menu');

  function addRoom(): void {
    onClose();
    navigation.navigate('AddRoom', { projectId: project.id });
  }

  if (step === 'blank') {
    return <LineSheet onClose={onClose} />;
  }
  if (step === 'book') {
    return (
      <Sheet title={t('estimate.book.title')} onClose={onClose}>
        {context ? (
          <BookPicker context={context} onAdded={onClose} />
        ) : (
          <LoadingState query={loading} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={t('estimate.add')} onClose={onClose}>
      <IconRow
        icon={DoorOpen}
        title={t('estimate.room.title')}
        detail={t('estimate.room.detail')}
        onPress={addRoom}
      />
      <IconRow
        icon={BookOpen}
        title={t('estimate.book.title')}
        detail={t('estimate.book.detail')}
        onPress={() => setStep('book')}
      />
      <IconRow
        icon={Pencil}
        title={t('estimate.blank.title')}
        detail={t('estimate.blank.detail')}
        onPress={() => setStep('blank')}
      />
    </Sheet>
  );
}
