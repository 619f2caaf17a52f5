import {
  inOrder,
  type LineDraft,
  type LineItem,
  type WorkPackage,
} from '@aplomb/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  joinDetails,
  useAppNavigation,
  useEstimateParts,
  useFormatter,
  useService,
} from '../../../shared/ui';
import { AddLineUseCase } from '../../estimate';
import { useTree } from './useTree';
import { useWriting, type Writing } from './useWriting';

type PackageSheet =
  | { kind: 'description' | 'rewrite' | 'newItem' }
  | { kind: 'item'; item: LineItem };

export const BLANK_ITEM: LineDraft = {
  source: 'plans',
  quality: 'standard',
  label: '',
  description: '',
  quantity: 1,
  unit: 'unit',
};

export interface PackageViewModel {
  workPackage: WorkPackage;
  subtitle: string;
  items: LineItem[];
  previous?: WorkPackage;
  next?: WorkPackage;
  writing: Writing;
  sheet?: PackageSheet;
  openSheet: (sheet: PackageSheet) => void;
  closeSheet: () => void;
  show: (other: WorkPackage) => void;
  /** Asks first if that would replace the user's own text. */
  askToRewrite: () => void;
  rewrite: () => void;
  addItem: (fields: Partial<LineDraft>) => Promise<void>;
}

export function usePackageScreen(workPackage: WorkPackage): PackageViewModel {
  const {
    id: packageId,
    projectId,
    zoneId,
    trade,
    isDescriptionEdited,
  } = workPackage;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const navigation = useAppNavigation();
  const { zones, lines } = useEstimateParts();
  const { packages } = useTree();
  const writing = useWriting();
  const addLine = useService(AddLineUseCase);
  const [sheet, openSheet] = useState<PackageSheet>();
  const closeSheet = (): void => openSheet(undefined);
  const index = packages.findIndex(({ id }) => id === packageId);

  function rewrite(): void {
    closeSheet();
    writing.request([workPackage]);
  }

  async function addItem(fields: Partial<LineDraft>): Promise<void> {
    await addLine.execute(
      projectId,
      { packageId, line: { ...BLANK_ITEM, ...fields, trade } },
      language,
    );
    closeSheet();
  }

  return {
    workPackage,
    subtitle: joinDetails(
      zones.find(({ id }) => id === zoneId)?.name,
      t('plans.package.position', {
        position: index + 1,
        total: packages.length,
      }),
    ),
    items: inOrder(lines.filter(line => line.packageId === packageId)),
    previous: packages[index - 1],
    next: packages[index + 1],
    writing,
    sheet,
    openSheet,
    closeSheet,
    show: other => navigation.setParams({ packageId: other.id }),
    askToRewrite: isDescriptionEdited
      ? () => openSheet({ kind: 'rewrite' })
      : rewrite,
    rewrite,
    addItem,
  };
}
