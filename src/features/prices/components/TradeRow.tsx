import { TRADE_NAMES, type Trade } from '@aplomb/core';
import type { LucideIcon } from 'lucide-react-native';
import Bath from 'lucide-react-native/icons/bath';
import Blinds from 'lucide-react-native/icons/blinds';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Construction from 'lucide-react-native/icons/construction';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Hammer from 'lucide-react-native/icons/hammer';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Trees from 'lucide-react-native/icons/trees';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  IconTile,
  PressableCard,
  Text,
  useFormatter,
} from '../../../shared/ui';
import type { TradeEntry } from '../domain/bookRows';

const TRADE_ICONS: Record<Trade, LucideIcon> = {
  siteSetup: Construction,
  stripOut: Hammer,
  masonry: BrickWall,
  roof: House,
  facade: Building,
  windows: Blinds,
  insulation: Layers,
  partitions: Columns3,
  joinery: DoorOpen,
  electrics: Zap,
  plumbing: Droplets,
  heating: Heater,
  ventilation: Fan,
  tiling: LayoutGrid,
  sanitary: Bath,
  kitchen: CookingPot,
  painting: PaintRoller,
  floors: Rows3,
  outdoor: Trees,
  other: Wrench,
};

interface Props {
  entry: TradeEntry;
  onPress: () => void;
}

export function TradeRow({
  entry: { trade, serviceCount, isOpen },
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  return (
    <PressableCard
      aria-expanded={isOpen}
      onPress={() => onPress()}
      className="mt-2 flex-row items-center gap-3 px-4 py-2.5"
    >
      <IconTile icon={TRADE_ICONS[trade]} />
      <View className="flex-1">
        <Text weight="semibold">{TRADE_NAMES[trade][language]}</Text>
        <Text size="sm" tone="muted">
          {t('prices.serviceCount', { count: serviceCount })}
        </Text>
      </View>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" />
    </PressableCard>
  );
}
