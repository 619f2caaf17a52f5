import { siteSchema, type Site } from '@aplomb/core';
import { z } from 'zod';
import { changedFields } from '../../../shared/application/changedFields';
import { numberField } from '../../../shared/ui/forms/fields';

export const SITE_CONDITIONS = [
  'hasNoLift',
  'isOccupied',
  'isOldBuilding',
  'hasHighCeilings',
] as const;

export const typedSiteSchema = z.object({
  floor: numberField(siteSchema.shape.floor),
  hasNoLift: z.boolean(),
  isOccupied: z.boolean(),
  isOldBuilding: z.boolean(),
  hasHighCeilings: z.boolean(),
});
export type TypedSite = z.input<typeof typedSiteSchema>;
export type CheckedSite = z.output<typeof typedSiteSchema>;

export function toTypedSite(site: Site = {}): TypedSite {
  return {
    floor: String(site.floor ?? ''),
    hasNoLift: site.hasLift === false,
    isOccupied: site.isOccupied === true,
    isOldBuilding: site.isOldBuilding === true,
    hasHighCeilings: site.hasHighCeilings === true,
  };
}

/** What the form changes. A box that was never ticked stays unknown. */
export function siteChanges(opening: TypedSite, checked: CheckedSite): Site {
  const { hasNoLift, ...changes } = changedFields(
    typedSiteSchema.parse(opening),
    checked,
  );
  if (hasNoLift === undefined) {
    return changes;
  }
  // Unticking does not say that there is a lift, which would make a house a flat.
  return { ...changes, hasLift: hasNoLift ? false : undefined };
}
