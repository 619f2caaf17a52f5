import type { LineItem } from '@aplomb/core';
import type { ReactElement } from 'react';
import type { EstimateRow } from '../domain/estimateRows';
import { GroupRow, SectionRow } from './HeadingRows';
import { LineRow } from './LineRow';

interface Props {
  row: EstimateRow;
  onPressLine: (line: LineItem) => void;
}

/** Hands each kind of row plain values, so that an edit renders only the rows that it changed. */
export function EstimateListRow({ row, onPressLine }: Props): ReactElement {
  switch (row.kind) {
    case 'section':
      return <SectionRow name={row.name} subtotal={row.subtotal} />;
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
