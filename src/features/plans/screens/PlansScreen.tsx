import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackHeader,
  Button,
  CONTENT_COLUMN,
  LeaveGuard,
  Screen,
  Segmented,
} from '../../../shared/ui';
import { DescriptionsStep } from '../components/descriptions/DescriptionsStep';
import { FilesStep } from '../components/files/FilesStep';
import { ReadFooter } from '../components/files/ReadFooter';
import { PricingFooter } from '../components/PricingFooter';
import { StructureStep } from '../components/structure/StructureStep';
import { STEPS } from '../domain/progress';
import { usePlansScreen } from '../hooks/usePlansScreen';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const plans = usePlansScreen();
  const { step, reading, items } = plans;

  const approveButton = plans.isAwaitingApproval && (
    <Button
      icon={Check}
      label={t('plans.tree.approve')}
      onPress={plans.approve}
    />
  );
  const footers = {
    files: plans.hasFiles && <ReadFooter reading={reading} />,
    structure: approveButton,
    descriptions:
      approveButton || (items.length > 0 && <PricingFooter items={items} />),
  };

  return (
    <Screen
      header={<BackHeader title={t('plans.title')} subtitle={plans.subtitle} />}
      footer={footers[step]}
    >
      <View className={`${CONTENT_COLUMN} pb-2 pt-1`}>
        <Segmented
          label={t('plans.step')}
          choices={STEPS.map(value => ({
            value,
            label: t(`plans.steps.${value}`),
          }))}
          selected={step}
          onSelect={plans.showStep}
        />
      </View>
      {step === 'files' && <FilesStep reading={reading} />}
      {step === 'structure' && <StructureStep plans={plans} />}
      {step === 'descriptions' && <DescriptionsStep plans={plans} />}
      <LeaveGuard
        hasUnsavedInput={reading.form.isDirty && !reading.isReading}
      />
    </Screen>
  );
}
