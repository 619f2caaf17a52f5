import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  BackHeader,
  Button,
  CONTENT_COLUMN,
  EmptyState,
  IconButton,
  joinDetails,
  Screen,
  useFormatter,
} from '../../../shared/ui';
import { ExportButtons } from '../../export';
import { AddSheet } from '../components/add/AddSheet';
import { DeleteZoneSheet } from '../components/DeleteZoneSheet';
import { EstimateListRow } from '../components/EstimateListRow';
import { EstimateSummary } from '../components/EstimateSummary';
import { LineSheet } from '../components/LineSheet';
import { TotalsTable } from '../components/TotalsTable';
import { useEstimateScreen } from '../hooks/useEstimateScreen';

export function EstimateScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const estimate = useEstimateScreen();
  const { project, sheet } = estimate;
  const header = (
    <BackHeader
      title={t('estimate.title')}
      subtitle={joinDetails(project.name, format.surface(project.surfaceM2))}
      action={
        <IconButton
          icon={Plus}
          label={t('estimate.add')}
          onPress={estimate.addWork}
        />
      }
    />
  );
  const footer = (
    <ExportButtons totals={<TotalsTable totals={estimate.totals} />} />
  );
  const emptyState = (
    <EmptyState
      icon={Calculator}
      title={t('estimate.empty.title')}
      message={t('estimate.empty.message')}
    >
      <Button
        icon={Plus}
        label={t('estimate.empty.action')}
        onPress={estimate.addWork}
      />
    </EmptyState>
  );

  return (
    <Screen header={header} footer={footer}>
      <FlatList
        {...estimate.refresh}
        data={estimate.rows}
        renderItem={({ item }) => (
          <EstimateListRow
            row={item}
            review={estimate.review}
            onPressLine={estimate.editLine}
            onDeleteZone={estimate.askToDeleteZone}
          />
        )}
        ListHeaderComponent={<EstimateSummary estimate={estimate} />}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${CONTENT_COLUMN} grow pb-6`}
      />
      {sheet?.kind === 'line' && (
        <LineSheet line={sheet.line} onClose={estimate.closeSheet} />
      )}
      {sheet?.kind === 'deleteZone' && (
        <DeleteZoneSheet zone={sheet.zone} onClose={estimate.closeSheet} />
      )}
      {sheet?.kind === 'add' && <AddSheet onClose={estimate.closeSheet} />}
    </Screen>
  );
}
