import {
  groupBy,
  lineTotal,
  TRADE_NAMES,
  type TemplateLine,
} from '@aplomb/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Amount,
  Caption,
  Card,
  Text,
  useFormatter,
} from '../../../../shared/ui';
import { LineFigures, PriceAdjustments } from '../LineSources';
import { TickRow } from './TickRow';

interface Props {
  offers: TemplateLine[];
  /** Without a size that can be read, the lines show no figures. */
  isMeasured: boolean;
  onToggle: (offer: TemplateLine) => void;
}

/** A room's lines to tick, trade by trade. */
export function RoomOffers({
  offers,
  isMeasured,
  onToggle,
}: Props): ReactElement[] {
  const format = useFormatter();
  const byTrade = groupBy(offers, ({ line }) => line.trade ?? 'other');

  function renderOffer(offer: TemplateLine): ReactElement {
    const { line, isTicked } = offer;
    const tone = isTicked ? 'default' : 'muted';
    return (
      <TickRow
        key={line.serviceCode}
        isTicked={isTicked}
        onPress={() => onToggle(offer)}
      >
        <Text weight="medium" tone={tone}>
          {line.label}
        </Text>
        {isMeasured && (
          <View className="flex-row flex-wrap justify-end gap-x-2">
            <LineFigures line={line} />
            <Amount size="sm" tone={tone}>
              {format.money(lineTotal(line))}
            </Amount>
          </View>
        )}
        <PriceAdjustments line={line} />
      </TickRow>
    );
  }

  return [...byTrade].map(([trade, tradeOffers]) => (
    <Fragment key={trade}>
      <Caption className="mt-2">{TRADE_NAMES[trade][format.language]}</Caption>
      <Card className="px-4 py-1">{tradeOffers.map(renderOffer)}</Card>
    </Fragment>
  ));
}
