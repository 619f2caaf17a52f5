import {
  TRADE_NAMES,
  TRADES,
  workPackageSchema,
  type WorkPackage,
  type Zone,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  Chip,
  FormField,
  FormSheet,
  useCheckedForm,
  useFormatter,
  useProjectRecords,
  useService,
} from '../../../../shared/ui';
import { SavePackageUseCase } from '../../application/SavePackageUseCase';

interface Props {
  zone: Zone;
  /** Absent for a new package. */
  workPackage?: WorkPackage;
  onClose: () => void;
}

const nameFormSchema = workPackageSchema.pick({ name: true });

export function PackageSheet({
  zone,
  workPackage,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const siblings = useProjectRecords('workPackage').filter(
    ({ zoneId }) => zoneId === zone.id,
  );
  const savePackage = useService(SavePackageUseCase);
  const form = useCheckedForm(nameFormSchema, {
    name: workPackage?.name ?? '',
  });
  const save = form.submitWith(async ({ name }) => {
    await (workPackage
      ? savePackage.rename(workPackage, name)
      : savePackage.add(zone, name));
    onClose();
  });
  const missingTrades = TRADES.map(
    trade => TRADE_NAMES[trade][language],
  ).filter(name => !siblings.some(sibling => sibling.name === name));

  return (
    <FormSheet
      title={
        workPackage
          ? t('plans.tree.rename')
          : t('plans.tree.addPackageTo', { name: zone.name })
      }
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('plans.tree.name')}
        autoFocus={Boolean(workPackage)}
        onSubmitEditing={save}
      />
      {!workPackage && (
        <>
          <Caption>{t('plans.tree.trades')}</Caption>
          <View className="flex-row flex-wrap gap-2">
            {missingTrades.map(name => (
              <Chip
                key={name}
                label={name}
                onPress={() =>
                  form.setValue('name', name, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </View>
        </>
      )}
    </FormSheet>
  );
}
