import type { LineItem } from '@aplomb/core';
import type { ReactElement } from 'react';
import type { EstimateRow } from '../domain/estimateRows';
import type { Finding } from '../domain/findings';
import type { Review } from '../hooks/useReview';
import type { ZoneToDelete } from '../hooks/useZoneDeletion';
import { GroupRow, SectionRow } from './HeadingRows';
import { LineRow } from './LineRow';
import { DoubledCard } from './review/DoubledCard';
import { SuggestedCard } from './review/SuggestedCard';
import { UnpricedCard } from './review/UnpricedCard';

interface Props {
  row: EstimateRow | Finding;
  review: Review;
  onPressLine: (line: LineItem) => void;
  onDeleteZone: (zone: ZoneToDelete) => void;
}

/** Hands each kind of row plain values, so that an edit renders only the rows that it changed. */
export function EstimateListRow({
  row,
  review,
  onPressLine,
  onDeleteZone,
}: Props): ReactElement {
  switch (row.kind) {
    case 'suggested':
      return (
        <SuggestedCard
          suggestion={row.suggestion}
          onAccept={() => review.accept(row.key)}
          onDismiss={() => review.dismiss(row.key)}
        />
      );
    case 'doubled':
      return (
        <DoubledCard
          reason={row.reason}
          lines={row.lines}
          onPressLine={onPressLine}
          onDismiss={() => review.dismiss(row.key)}
        />
      );
    case 'unpriced':
      return (
        <UnpricedCard
          line={row.line}
          zoneName={row.zoneName}
          onPrice={() => onPressLine(row.line)}
        />
      );
    case 'section':
      return (
        <SectionRow
          name={row.name}
          subtotal={row.subtotal}
          zoneId={row.zoneId}
          onDelete={onDeleteZone}
        />
      );
    case 'group':
      return (
        <GroupRow
          name={row.name}
          subtotal={row.subtotal}
          isFirst={row.isFirst}
        />
      );
    case 'line':
      return (
        <LineRow
          line={row.line}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onPress={onPressLine}
        />
      );
  }
}
