import { findPlace } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/ui';

/** Says which prices the typed place will get. */
export function PlaceHint({
  typedPlace,
}: {
  typedPlace: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (typedPlace.trim() === '') {
    return null;
  }
  const place = findPlace(typedPlace);
  return (
    <Text size="xs" tone="muted">
      {place
        ? t('projects.form.knownPlace', { place: place.name })
        : t('projects.form.unknownPlace')}
    </Text>
  );
}
