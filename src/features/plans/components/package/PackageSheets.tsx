import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../shared/ui';
import { DraftLineSheet, LineSheet } from '../../../estimate';
import {
  BLANK_ITEM,
  type PackageViewModel,
} from '../../hooks/usePackageScreen';
import { DescriptionSheet } from './DescriptionSheet';

export function PackageSheets({
  screen,
}: {
  screen: PackageViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { sheet, closeSheet } = screen;
  switch (sheet?.kind) {
    case 'description':
      return (
        <DescriptionSheet
          workPackage={screen.workPackage}
          onClose={closeSheet}
        />
      );
    case 'item':
      return <LineSheet line={sheet.item} onClose={closeSheet} />;
    case 'newItem':
      return (
        <DraftLineSheet
          line={BLANK_ITEM}
          title={t('plans.package.addItem')}
          saveLabel={t('common.save')}
          onSave={screen.addItem}
          onClose={closeSheet}
        />
      );
    case 'rewrite':
      return (
        <ConfirmSheet
          title={t('plans.package.rewriteQuestion')}
          message={t('plans.package.rewriteWarning')}
          confirmLabel={t('plans.package.rewrite')}
          onConfirm={screen.rewrite}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
