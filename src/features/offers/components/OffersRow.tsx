import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconRow,
  useAppNavigation,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';

/** The way into the offers from the project's screen. */
export function OffersRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const projectId = useOpenProject().id;
  const count = useProjectRecords('offer').length;
  return (
    <IconRow
      icon={Scale}
      title={t('offers.title')}
      detail={count > 0 ? t('offers.count', { count }) : t('offers.invitation')}
      onPress={() => navigation.navigate('Offers', { projectId })}
    />
  );
}
