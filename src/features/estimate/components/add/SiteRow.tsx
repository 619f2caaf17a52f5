import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, joinDetails, useOpenProject } from '../../../../shared/ui';
import { SITE_CONDITIONS, toTypedSite } from '../../domain/typedSite';
import { SiteSheet } from './SiteSheet';

/** What is known of the site, and the way to change it. */
export function SiteRow(): ReactElement {
  const { t } = useTranslation();
  const { site } = useOpenProject();
  const [isEditing, setIsEditing] = useState(false);
  const known = toTypedSite(site);
  const summary = joinDetails(
    site?.floor ? t('estimate.site.onFloor', { floor: site.floor }) : undefined,
    ...SITE_CONDITIONS.filter(name => known[name]).map(name =>
      t(`estimate.site.${name}`),
    ),
  );
  return (
    <>
      <IconRow
        icon={HardHat}
        title={t('estimate.site.title')}
        detail={summary || t('estimate.site.none')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SiteSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
