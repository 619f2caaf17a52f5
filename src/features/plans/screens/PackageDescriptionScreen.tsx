import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  EmptyState,
  Screen,
  ScreenScroll,
  useProjectRecords,
  type ScreenProps,
} from '../../../shared/ui';
import { PackageView } from '../components/package/PackageView';

export function PackageDescriptionScreen({
  route,
  navigation,
}: ScreenProps<'PackageDescription'>): ReactElement {
  const { t } = useTranslation();
  const workPackage = useProjectRecords('workPackage').find(
    ({ id }) => id === route.params.packageId,
  );
  if (workPackage) {
    return <PackageView key={workPackage.id} workPackage={workPackage} />;
  }
  return (
    <Screen header={<BackHeader title={t('plans.title')} />}>
      <ScreenScroll>
        <EmptyState
          icon={FileX}
          title={t('plans.package.goneTitle')}
          message={t('plans.package.goneMessage')}
        >
          <Button
            label={t('plans.package.backToPlans')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
