import {
  listBidLots,
  type BidLot,
  type ExportFormat,
  type Trade,
} from '@aplomb/core';
import { useMemo, useState } from 'react';
import { useEstimateParts } from '../../../shared/ui';
import { useExporter, type Exporter } from './useExporter';

interface BidSheetViewModel {
  lots: BidLot[];
  /** Empty for all trades. */
  chosenTrades: Trade[];
  toggleTrade: (trade: Trade) => void;
  chooseAllTrades: () => void;
  lineCount: number;
  format: ExportFormat;
  chooseFormat: (format: ExportFormat) => void;
  exporter: Exporter;
  share: () => void;
}

export function useBidSheetExport(onShared: () => void): BidSheetViewModel {
  const parts = useEstimateParts();
  const lots = useMemo(() => listBidLots(parts), [parts]);
  const exporter = useExporter(onShared);
  const [chosenTrades, setChosenTrades] = useState<Trade[]>([]);
  const [format, chooseFormat] = useState<ExportFormat>('pdf');
  const trades = chosenTrades.length > 0 ? chosenTrades : undefined;

  return {
    lots,
    chosenTrades,
    toggleTrade: trade =>
      setChosenTrades(chosen =>
        chosen.includes(trade)
          ? chosen.filter(other => other !== trade)
          : [...chosen, trade],
      ),
    chooseAllTrades: () => setChosenTrades([]),
    lineCount: lots
      .filter(lot => !trades || trades.includes(lot.trade))
      .reduce((count, lot) => count + lot.lines.length, 0),
    format,
    chooseFormat,
    exporter,
    share: () => exporter.start({ document: 'bid', format, trades }),
  };
}
