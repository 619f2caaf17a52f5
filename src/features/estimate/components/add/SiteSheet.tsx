import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormField,
  FormSheet,
  Text,
  useCheckedForm,
  useOpenProject,
  useService,
} from '../../../../shared/ui';
import { DescribeSiteUseCase } from '../../application/DescribeSiteUseCase';
import {
  SITE_CONDITIONS,
  siteChanges,
  toTypedSite,
  typedSiteSchema,
} from '../../domain/typedSite';
import { TickRow } from './TickRow';

export function SiteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const project = useOpenProject();
  const describeSite = useService(DescribeSiteUseCase);
  const [opening] = useState(() => toTypedSite(project.site));
  const form = useCheckedForm(typedSiteSchema, opening);
  const typed = form.watch();
  const save = form.submitWith(async checked => {
    await describeSite.execute(project.id, siteChanges(opening, checked));
    onClose();
  });

  return (
    <FormSheet
      title={t('estimate.site.title')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Text size="sm" tone="muted">
        {t('estimate.site.effect')}
      </Text>
      <FormField
        control={form.control}
        name="floor"
        label={t('estimate.site.floor')}
        hint={t('estimate.site.floorHint')}
        inputMode="numeric"
      />
      <View>
        {SITE_CONDITIONS.map(name => (
          <TickRow
            key={name}
            isTicked={typed[name]}
            onPress={() =>
              form.setValue(name, !typed[name], { shouldDirty: true })
            }
          >
            <Text>{t(`estimate.site.${name}`)}</Text>
          </TickRow>
        ))}
      </View>
    </FormSheet>
  );
}
