import {
  draftLine,
  GENERAL_NAME,
  inOrder,
  templateServices,
  type LineDraft,
  type Priced,
  type PricingContext,
} from '@aplomb/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { v4 as randomId } from 'uuid';
import {
  useEstimateParts,
  useOpenProject,
  useService,
} from '../../../shared/ui';
import { searchBook } from '../../prices';
import { AddLineUseCase } from '../application/AddLineUseCase';
import { sharedQuality } from '../domain/sharedQuality';
import { GENERAL, zoneChoices, type Selection } from './usePlacement';

const MOST_MATCHES = 25;

interface BookPickerViewModel {
  zone: Selection;
  zoneName: string;
  search: string;
  setSearch: (text: string) => void;
  isSearching: boolean;
  /** The best matches, or the zone's usual work before any search, measured for that zone. */
  offers: Priced<LineDraft>[];
  chosen?: LineDraft;
  choose: (line: LineDraft | undefined) => void;
  add: (line: LineDraft) => Promise<void>;
}

export function useBookPicker(
  context: PricingContext,
  onAdded: () => void,
): BookPickerViewModel {
  const project = useOpenProject();
  const { zones, lines } = useEstimateParts();
  const addLine = useService(AddLineUseCase);
  const [zoneKey, setZoneKey] = useState(inOrder(zones).at(-1)?.id ?? GENERAL);
  const [search, setSearch] = useState('');
  const [chosen, choose] = useState<LineDraft>();
  const [id] = useState(() => randomId());

  const { language } = context;
  const query = useDeferredValue(search.trim());
  const room = zones.find(zone => zone.id === zoneKey);
  const quality = sharedQuality(lines) ?? 'standard';
  const offers = useMemo(() => {
    const roomType = room ? (room.roomType ?? 'other') : 'home';
    const services = query
      ? searchBook(context.book, query).slice(0, MOST_MATCHES)
      : templateServices(roomType, 'renovate', context.book).map(
          ({ service }) => service,
        );
    return services.map(service =>
      draftLine(service, { room, quality, source: 'manual' }, context),
    );
  }, [context, query, room, quality]);

  return {
    zone: {
      choices: zoneChoices(zones, language),
      selected: room?.id ?? GENERAL,
      onSelect: setZoneKey,
    },
    zoneName: room?.name ?? GENERAL_NAME[language],
    search,
    setSearch,
    isSearching: query !== '',
    offers,
    chosen,
    choose,
    add: async line => {
      const newLine = { id, line, zoneId: room?.id };
      await addLine.execute(project.id, newLine, language);
      onAdded();
    },
  };
}
