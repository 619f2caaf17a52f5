import {
  WORK_SCOPE_NAMES,
  WORK_SCOPES,
  type PricingContext,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Button,
  Caption,
  ErrorNotice,
  LeaveGuard,
  LoadingState,
  Screen,
  ScreenScroll,
  Segmented,
  Text,
  useFormatter,
  useOpenProject,
} from '../../../shared/ui';
import { usePricing } from '../../prices';
import { RoomFields } from '../components/add/RoomFields';
import { RoomOffers } from '../components/add/RoomOffers';
import { SiteRow } from '../components/add/SiteRow';
import { QualityPicker } from '../components/QualityPicker';
import { TotalRow } from '../components/TotalsTable';
import { useAddRoomScreen } from '../hooks/useAddRoomScreen';

interface Props {
  header: ReactElement;
  context: PricingContext;
}

function RoomBuilder({ header, context }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const builder = useAddRoomScreen(context);
  const { form, scope, quality, subtotalAt, tickedCount } = builder;
  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <TotalRow
        isMain
        label={t('estimate.room.subtotal')}
        figure={subtotalAt ? format.money(subtotalAt[quality]) : '–'}
      />
      <Button
        label={t('estimate.room.add', { count: tickedCount })}
        isDisabled={tickedCount === 0}
        isBusy={form.isSubmitting}
        onPress={builder.add}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll>
        <RoomFields form={form} />
        <Caption className="mt-2">{t('estimate.room.scope')}</Caption>
        <Segmented
          label={t('estimate.room.scope')}
          choices={WORK_SCOPES.map(value => ({
            value,
            label: WORK_SCOPE_NAMES[value][format.language],
          }))}
          selected={scope}
          onSelect={builder.setScope}
        />
        <Text size="xs" tone="muted">
          {t(`estimate.room.scopes.${scope}`)}
        </Text>
        <QualityPicker
          selected={quality}
          onSelect={builder.setQuality}
          figureAt={level =>
            subtotalAt ? format.roundMoney(subtotalAt[level]) : '–'
          }
        />
        <SiteRow />
        <RoomOffers
          offers={builder.offers}
          isMeasured={form.room !== undefined}
          onToggle={builder.toggle}
        />
      </ScreenScroll>
      <LeaveGuard hasUnsavedInput={builder.hasUnsavedInput} />
    </Screen>
  );
}

export function AddRoomScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useOpenProject();
  const { context, loading } = usePricing(project);
  const header = (
    <BackHeader title={t('estimate.room.title')} subtitle={project.name} />
  );
  return context ? (
    <RoomBuilder header={header} context={context} />
  ) : (
    <Screen header={header}>
      <LoadingState query={loading} />
    </Screen>
  );
}
